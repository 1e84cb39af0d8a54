import { type PostDetail, updatesApi } from '@resident/domain/features/updates/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useMembership } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Screen } from '../../../ui/Screen';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { bodyOf, type Draft, draftOf } from './draft';
import { PostFields } from './PostFields';

function EditForm({ post, onSaved }: { post: PostDetail; onSaved: () => void }): ReactNode {
  const edit = useAction(updatesApi.edit);
  const form = useForm({
    schema: z.preprocess((draft: Draft) => bodyOf(draft, post.status === 'published'), updatesApi.edit.body),
    initial: draftOf(post, useMembership().building.timezone),
    draft: `post.${post.id}`,
    async submit(body) {
      await edit.run({ params: { postId: post.id }, body });
      toast(t('common.saved'));
      onSaved();
    },
  });
  return <PostFields form={form} post={post} />;
}

export function EditPostScreen({ route, navigation }: ScreenProps<'EditPost'>): ReactNode {
  const goBack = (): void => navigation.goBack();
  return (
    <Screen title={t('updates.form.editTitle')} onBack={goBack}>
      <QueryView query={useRead(updatesApi.get, { params: { postId: route.params.postId } })}>
        {(post) => <EditForm post={post} onSaved={goBack} />}
      </QueryView>
    </Screen>
  );
}
