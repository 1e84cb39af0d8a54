import { updatesApi } from '@resident/domain/features/updates/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import type { ScreenProps } from '../../../core/navigation';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Screen } from '../../../ui/Screen';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { blankDraft, bodyOf, type Draft } from './draft';
import { PostFields } from './PostFields';

const schema = z.preprocess((draft: Draft) => bodyOf(draft, false), updatesApi.create.body);

export function NewPostScreen({ navigation }: ScreenProps<'NewPost'>): ReactNode {
  const create = useAction(updatesApi.create);
  const form = useForm({
    schema,
    initial: blankDraft,
    draft: 'post',
    async submit(body) {
      const { id, status } = await create.run({ body });
      toast(t(`updates.staff.status.${status}`));
      navigation.replace('Post', { postId: id });
    },
  });
  return (
    <Screen title={t('updates.staff.new')} onBack={() => navigation.goBack()}>
      <PostFields form={form} />
    </Screen>
  );
}
