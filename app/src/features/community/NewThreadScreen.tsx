import { communityApi } from '@resident/domain/features/community/contract';
import { type ThreadTopic, threadTopics } from '@resident/domain/features/community/rules';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { t } from '../../ui/translate';
import { PostingGate } from './PostingGate';

const blank: { topic: ThreadTopic; title: string; body: string } = { topic: 'general', title: '', body: '' };

export function NewThreadScreen({ navigation }: ScreenProps<'NewThread'>): ReactNode {
  const start = useAction(communityApi.startThread);
  const form = useForm({
    schema: communityApi.startThread.body,
    initial: blank,
    draft: 'thread',
    submit: async (body) =>
      navigation.replace('Conversation', { conversationId: (await start.run({ body })).id }),
  });
  return (
    <Screen title={t('community.board.new')} onBack={() => navigation.goBack()}>
      <Card>
        <Choice
          label={t('community.form.topic')}
          options={threadTopics.map((value) => ({ value, label: t(`community.topic.${value}`) }))}
          {...form.field('topic')}
        />
        <TextField label={t('community.form.title')} {...form.field('title')} />
        <TextField
          label={t('community.form.body')}
          hint={t('community.form.hint')}
          multiline
          {...form.field('body')}
        />
      </Card>
      <PostingGate place={{ kind: 'thread', open: true, blockId: null }}>
        <Submit form={form} label={t('community.form.post')} />
      </PostingGate>
    </Screen>
  );
}
