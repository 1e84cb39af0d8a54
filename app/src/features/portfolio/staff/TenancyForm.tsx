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
  /** Shown below them, once the start is a date. */
  effects?: (startsOn: string) => ReactNode;
}

export function TenancyForm({ initial, label, submit, blocked, children, effects }: Props): ReactNode {
  const form = useForm({
    schema: tenancyDates,
    initial: { startsOn: initial.startsOn, leaseEndsOn: initial.leaseEndsOn ?? '' },
    submit,
  });
  const startsOn = tenancyDates.shape.startsOn.safeParse(form.values.startsOn).data;
  return (
    <Stack gap={space.lg}>
      {children}
      <DateField label={t('portfolio.tenancy.startsOn')} {...form.field('startsOn')} />
      <DateField
        label={t('common.optional', { label: t('portfolio.tenancy.leaseEndsOn') })}
        hint={t('portfolio.tenancy.leaseEndsHint')}
        {...form.field('leaseEndsOn')}
      />
      {startsOn !== undefined && effects?.(startsOn)}
      <Submit form={form} label={label} blocked={blocked} />
    </Stack>
  );
}
