import type { ReactNode } from 'react';
import { QueryView } from '../../../core/QueryView';
import { Divider } from '../../../ui/Divider';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { nameOf } from '../describe';
import { Chat } from './Chat';
import { ConversationActions } from './ConversationActions';
import { useConversation } from './useMessages';

/** A private conversation beside its list. */
export function ConversationPane({ conversationId }: { conversationId: string }): ReactNode {
  const query = useConversation(conversationId);
  const shown = query.error?.refused ? undefined : query.data;
  if (!shown) return <QueryView query={query}>{() => null}</QueryView>;
  return (
    <Stack grow gap={space.xs}>
      <Stack row gap={space.xs}>
        <Stack grow gap={0}>
          <Text variant="heading">{nameOf(shown.person)}</Text>
          {shown.unit && <Text variant="muted">{t('portfolio.unit', { label: shown.unit.label })}</Text>}
        </Stack>
        <ConversationActions conversation={shown} />
      </Stack>
      <Divider />
      <Chat key={shown.id} conversation={shown} />
    </Stack>
  );
}
