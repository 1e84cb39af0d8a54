import { communityApi } from '@resident/domain/features/community/contract';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useCan, useMembership } from '../../../core/membership';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { authorOf } from '../describe';
import { ReportForm } from '../ReportForm';
import { RemoveForm } from '../staff/forms';

interface Props {
  conversation: Conversation;
  message: Message;
  onDone: () => void;
  onThreadDeleted?: () => void;
}

/** For a sheet: delete one's own message, or report someone else's. A manager removes it instead. */
export function MessageActions({
  conversation: { kind },
  message,
  onDone,
  onThreadDeleted,
}: Props): ReactNode {
  const [explaining, setExplaining] = useState(false);
  const moderator = useCan('community.moderate');
  const own = message.authorId === useMembership().id;
  const wholeThread = kind === 'thread' && message.position === 1;
  const params = { messageId: message.id };
  const afterGone = wholeThread ? (onThreadDeleted ?? onDone) : onDone;

  function action(): ReactNode {
    if (own) {
      return (
        <ActionButton
          kind="secondary"
          icon={Trash}
          label={t(wholeThread ? 'community.chat.deleteThread' : 'community.chat.delete')}
          endpoint={communityApi.deleteMessage}
          params={params}
          confirm={{
            title: t('community.chat.deleteTitle'),
            hint: t(wholeThread ? 'community.chat.deleteThreadHint' : 'community.chat.deleteHint'),
          }}
          onDone={afterGone}
        />
      );
    }
    if (moderator) {
      if (explaining) return <RemoveForm params={params} person={authorOf(message)} onDone={afterGone} />;
      const label = t(
        wholeThread ? 'community.moderation.removeThread' : 'community.moderation.removeMessage',
      );
      return <Button kind="secondary" icon={Trash} label={label} onPress={() => setExplaining(true)} />;
    }
    if (explaining) {
      const disclosure = kind === 'dm' ? t('community.report.dmMessageHint') : undefined;
      return (
        <ReportForm
          endpoint={communityApi.reportMessage}
          params={params}
          disclosure={disclosure}
          onDone={onDone}
        />
      );
    }
    const label = t(wholeThread ? 'community.report.thread' : 'community.report.message');
    return <Button kind="secondary" icon={Flag} label={label} onPress={() => setExplaining(true)} />;
  }

  return (
    <>
      <Text tone="neutral" numberOfLines={4}>
        {message.body}
      </Text>
      {action()}
    </>
  );
}
