import type { ReactNode } from 'react';
import { useMembership } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { Chat } from './Chat';
import { ConversationActions } from './ConversationActions';
import { headingOf } from './heading';
import { useConversation } from './useMessages';

export function ConversationScreen({ route, navigation }: ScreenProps<'Conversation'>): ReactNode {
  const membershipId = useMembership().id;
  const query = useConversation(route.params.conversationId);
  const shown = query.error?.refused ? undefined : query.data;
  const back = (): void => navigation.goBack();
  return (
    <Screen
      {...(shown ? headingOf(shown, membershipId) : { title: t('community.chat.title') })}
      scroll="never"
      onBack={back}
      actions={shown && <ConversationActions conversation={shown} />}
    >
      {shown ? (
        <Chat key={shown.id} conversation={shown} onThreadDeleted={back} />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
