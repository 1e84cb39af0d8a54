import { dateIn } from '@resident/domain/core/calendar';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ReactNode } from 'react';
import { useMembership, useNow } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';

interface Props {
  unitId: string;
  /** Another household still has the unit. */
  follows: boolean;
  onDone: () => void;
}

export function TenancyForm({ unitId, follows, onDone }: Props): ReactNode {
  const today = dateIn(useMembership().building.timezone, useNow());
  const start = useAction(portfolioApi.startTenancy);
  const form = useForm({
    schema: portfolioApi.startTenancy.body.omit({ unitId: true }),
    initial: { startsOn: today, leaseEndsOn: '' },
    submit: (dates) => start.run({ body: { unitId, ...dates } }).then(onDone),
  });
  return (
    <Stack gap={space.lg}>
      {follows && <Text>{t('portfolio.tenancy.startNextHint')}</Text>}
      <DateField label={t('portfolio.tenancy.startsOn')} {...form.field('startsOn')} />
      <DateField
        label={t('common.optional', { label: t('portfolio.tenancy.leaseEndsOn') })}
        hint={t('portfolio.tenancy.leaseEndsHint')}
        {...form.field('leaseEndsOn')}
      />
      <Submit form={form} label={t('portfolio.tenancy.create')} />
    </Stack>
  );
}
