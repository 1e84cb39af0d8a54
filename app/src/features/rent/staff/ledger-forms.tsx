import { rentApi } from '@resident/domain/features/rent/contract';
import { addMonths, leadDays, periodOf } from '@resident/domain/features/rent/schedule-rules';
import type { Schedule } from '@resident/domain/features/rent/shapes';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { DateField } from '../../../ui/DateField';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';
import { MoneyField, useToday } from './fields';

interface Props {
  tenancyId: string;
  onDone: () => void;
}

export function ChargeForm({ tenancyId, onDone }: Props): ReactNode {
  const create = useAction(rentApi.create);
  const form = useForm({
    schema: rentApi.create.body,
    initial: { tenancyId, description: '', amountCents: NaN, dueDate: useToday() },
    draft: `charge:${tenancyId}`,
    submit: (body) => create.run({ body }).then(onDone),
  });
  return (
    <>
      <TextField label={t('rent.column.description')} {...form.field('description')} />
      <MoneyField {...form.field('amountCents')} />
      <DateField label={t('rent.column.dueDate')} {...form.field('dueDate')} />
      <Submit form={form} label={t('rent.actions.create')} />
    </>
  );
}

export function ScheduleForm({ tenancyId, onDone }: Props): ReactNode {
  const start = useAction(rentApi.startSchedule);
  const form = useForm({
    schema: rentApi.startSchedule.body,
    initial: {
      description: t('rent.title'),
      amountCents: NaN,
      firstDueDate: `${addMonths(periodOf(useToday()), 1)}-01`,
    },
    draft: `schedule:${tenancyId}`,
    submit: (body) => start.run({ params: { tenancyId }, body }).then(onDone),
  });
  return (
    <>
      <TextField label={t('rent.column.description')} {...form.field('description')} />
      <MoneyField {...form.field('amountCents')} />
      <DateField
        label={t('rent.fields.firstDueDate')}
        hint={t('rent.hints.firstDueDate', { days: leadDays })}
        {...form.field('firstDueDate')}
      />
      <Submit form={form} label={t('rent.actions.startSchedule')} />
    </>
  );
}

export function ScheduleChangeForm({
  schedule,
  onDone,
}: {
  schedule: Schedule;
  onDone: () => void;
}): ReactNode {
  const params = { scheduleId: schedule.id };
  const change = useAction(rentApi.changeRent);
  const form = useForm({
    schema: rentApi.changeRent.body,
    initial: { amountCents: schedule.amountCents, startsOn: schedule.nextDueDate },
    submit: (body) => change.run({ params, body }).then(onDone),
  });
  return (
    <>
      <MoneyField {...form.field('amountCents')} />
      <DateField
        label={t('rent.fields.startsOn')}
        hint={t('rent.hints.startsOn')}
        {...form.field('startsOn')}
      />
      <Submit form={form} label={t('rent.actions.changeRent')} />
      <ActionButton
        kind="secondary"
        label={t('rent.actions.stopSchedule')}
        endpoint={rentApi.stopSchedule}
        params={params}
        confirm={{ title: t('rent.ledger.stopTitle'), hint: t('rent.ledger.stopHint') }}
        onDone={onDone}
      />
    </>
  );
}
