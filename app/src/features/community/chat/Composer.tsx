import { type Conversation, newMessage } from '@resident/domain/features/community/shapes';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../core/online';
import { useForm } from '../../../core/useForm';
import { MessageInput } from '../../../platform/MessageInput';
import { useFieldLinks, useInputStyle } from '../../../ui/field';
import { FieldNote } from '../../../ui/FieldNote';
import { IconButton } from '../../../ui/IconButton';
import { Stack } from '../../../ui/Stack';
import { space, useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';

export function Composer({
  conversation,
  onSend,
}: {
  conversation: Conversation;
  onSend: (body: string) => void;
}): ReactNode {
  const colors = useColors();
  const form = useForm({
    schema: newMessage,
    initial: { body: '' },
    draft: `message:${conversation.id}`,
    submit({ body }): Promise<void> {
      form.reset();
      onSend(body);
      return Promise.resolve();
    },
  });
  const { value, onChange, error } = form.field('body');
  const label = t(conversation.kind === 'thread' ? 'community.chat.reply' : 'community.chat.write');
  const hint = useOnline() ? undefined : t('connection.offlineAction');
  const ready = hint === undefined && value.trim() !== '';
  const { control, noteId } = useFieldLinks({ label, error, hint });

  return (
    <Stack gap={space.xs}>
      <Stack row gap={space.sm} align="flex-end">
        <MessageInput
          {...control}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChange}
          onSend={() => ready && form.submit()}
          style={[useInputStyle(error), styles.input]}
        />
        <IconButton
          kind="primary"
          icon={Send}
          label={t('common.send')}
          onPress={form.submit}
          disabled={!ready}
        />
      </Stack>
      <FieldNote id={noteId} error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0, maxHeight: 132 } });
