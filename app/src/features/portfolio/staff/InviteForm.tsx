import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ReactNode } from 'react';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Stack } from '../../../ui/Stack';
import { t } from '../../../ui/translate';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import { othersEmail } from '../keyboards';

export function InviteForm({ tenancyId, onDone }: { tenancyId: string; onDone: () => void }): ReactNode {
  const invite = useAction(portfolioApi.invite);
  const form = useForm({
    schema: portfolioApi.invite.body,
    initial: { name: '', email: '', sendEmail: true },
    draft: `invite-${tenancyId}`,
    submit: (body) => invite.run({ params: { tenancyId }, body }).then(onDone),
  });
  return (
    <Stack gap={space.lg}>
      <TextField
        label={t('common.optional', { label: t('portfolio.invite.name') })}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field('name')}
      />
      <TextField
        label={t('common.optional', { label: t('portfolio.invite.email') })}
        hint={t('portfolio.invite.emailHint')}
        {...othersEmail}
        {...form.field('email')}
      />
      {form.values.email.trim() !== '' && (
        <Toggle label={t('portfolio.invite.sendEmail')} {...form.field('sendEmail')} />
      )}
      <Submit form={form} label={t('portfolio.invite.create')} />
    </Stack>
  );
}
