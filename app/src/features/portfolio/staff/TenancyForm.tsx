import { tenancyDates } from '@resident/domain/features/portfolio/turnover-contract';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { Submit } from '../../../core/Submit';
import { useForm } from '../../../core/useForm';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';

type Dates = z.output<typeof tenancyDates>;

interface Props {
  initial: Dates;
  label: string;
  submit: (dates: Dates) => Promise<unknown>;
  blocked?: string;
  /** Shown above the dates. */
  children?: ReactNode;
}

export function TenancyForm({ initial, label, submit, blocked, children }: Props): ReactNode {
  const form = useForm({
    schema: tenancyDates,
    initial: { startsOn: initial.startsOn, leaseEndsOn: initial.leaseEndsOn ?? '' },
    submit,
  });
  return (
    <Stack gap={space.lg}>
      {children}
      <DateField label={t('portfolio.tenancy.startsOn')} {...form.field('startsOn')} />
      <DateField
        label={t('common.optional', { label: t('portfolio.tenancy.leaseEndsOn') })}
        hint={t('portfolio.tenancy.leaseEndsHint')}
        {...form.field('leaseEndsOn')}
      />
      <Submit form={form} label={label} blocked={blocked} />
    </Stack>
  );
}
