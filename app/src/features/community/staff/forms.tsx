import { communityApi } from '@resident/domain/features/community/contract';
import type { Person } from '@resident/domain/features/community/shapes';
import type { ReactNode } from 'react';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Choice } from '../../../ui/Choice';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { nameOf } from '../describe';

interface Props {
  /** Who will read the reason. */
  person: Person;
  onDone: () => void;
}

const lengths = [1, 7, 30];

function reasonWords(person: Person): { label: string; hint: string } {
  return {
    label: t('community.moderation.reason'),
    hint: t('community.moderation.reasonHint', { name: nameOf(person) }),
  };
}

export function RemoveForm({
  params,
  person,
  onDone,
}: Props & { params: { reviewId: string } | { messageId: string } }): ReactNode {
  const remove = useAction('reviewId' in params ? communityApi.remove : communityApi.removeMessage);
  const form = useForm({
    schema: communityApi.remove.body,
    initial: { reason: '' },
    draft: `remove:${JSON.stringify(params)}`,
    submit: (body) => remove.run({ params, body }).then(onDone),
  });
  return (
    <>
      <TextField {...reasonWords(person)} multiline {...form.field('reason')} />
      <Submit form={form} label={t('community.moderation.remove')} />
    </>
  );
}

export function SuspendForm({ person, onDone }: Props): ReactNode {
  const suspend = useAction(communityApi.suspend);
  const form = useForm({
    schema: communityApi.suspend.body,
    initial: { days: 7, reason: '' },
    draft: `suspend:${person.id}`,
    async submit(body) {
      await suspend.run({ params: { personId: person.id }, body });
      toast(t('community.suspension.done'));
      onDone();
    },
  });
  const days = form.field('days');
  return (
    <>
      <Choice
        label={t('community.suspension.length')}
        options={lengths.map((count) => ({
          value: String(count),
          label: t('community.suspension.days', { count }),
        }))}
        value={String(days.value)}
        onChange={(value) => days.onChange(Number(value))}
      />
      <TextField {...reasonWords(person)} multiline {...form.field('reason')} />
      <Submit form={form} label={t('community.suspension.suspend')} />
    </>
  );
}
