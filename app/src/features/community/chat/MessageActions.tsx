import { communityApi } from '@resident/domain/features/community/contract';
import type { Conversation, Message } from '@resident/domain/features/community/shapes';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useMembership } from '../../../core/membership';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { ReportForm } from '../ReportForm';

interface Props {
  conversation: Conversation;
  message: Message;
  onDone: () => void;
  onThreadDeleted?: () => void;
}

/** For a sheet: delete one's own message, or report someone else's. */
export function MessageActions({
  conversation: { kind },
  message,
  onDone,
  onThreadDeleted,
}: Props): ReactNode {
  const [reporting, setReporting] = useState(false);
  const own = message.authorId === useMembership().id;
  const wholeThread = kind === 'thread' && message.position === 1;
  const params = { messageId: message.id };

  const action = own ? (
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
      onDone={wholeThread ? onThreadDeleted : onDone}
    />
  ) : (
    <Button
      kind="secondary"
      icon={Flag}
      label={t(wholeThread ? 'community.report.thread' : 'community.report.message')}
      onPress={() => setReporting(true)}
    />
  );
  return (
    <>
      <Text tone="neutral" numberOfLines={4}>
        {message.body}
      </Text>
      {reporting ? (
        <ReportForm
          endpoint={communityApi.reportMessage}
          params={params}
          disclosure={kind === 'dm' ? t('community.report.dmMessageHint') : undefined}
          onDone={onDone}
        />
      ) : (
        action
      )}
    </>
  );
}
