import { dateIn, timeIn } from '@resident/domain/core/calendar';
import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useMembership, useNow } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { DateField } from '../../../ui/DateField';
import { t } from '../../../ui/translate';
import { TimeField } from '../../../ui/TimeField';

export function VisitForm({ request, onDone }: { request: RequestDetail; onDone: () => void }): ReactNode {
  const { timezone } = useMembership().building;
  const now = useNow();
  const params = { requestId: request.id };
  const planned = request.visitAt === null ? undefined : new Date(request.visitAt);
  const schedule = useAction(maintenanceApi.scheduleVisit);
  const form = useForm({
    schema: maintenanceApi.scheduleVisit.body,
    initial: { date: dateIn(timezone, planned ?? now), time: planned ? timeIn(timezone, planned) : '' },
    submit: (body) => schedule.run({ params, body }).then(onDone),
  });
  const { preferredTime } = request;

  return (
    <>
      <DateField label={t('maintenance.work.visitDate')} {...form.field('date')} />
      <TimeField
        label={t('maintenance.work.visitTime')}
        hint={preferredTime === null ? undefined : t('maintenance.work.prefers', { preferredTime })}
        {...form.field('time')}
      />
      <Submit form={form} label={t('common.save')} />
      {planned && (
        <ActionButton
          kind="secondary"
          label={t('maintenance.work.cancelVisit')}
          endpoint={maintenanceApi.cancelVisit}
          params={params}
          onDone={onDone}
        />
      )}
    </>
  );
}
