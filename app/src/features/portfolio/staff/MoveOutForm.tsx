import { dateIn } from '@resident/domain/core/calendar';
import { calendarDate } from '@resident/domain/core/fields';
import type { Tenancy } from '@resident/domain/features/portfolio/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useMembership, useNow } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { MoveOutEffects } from './MoveOutEffects';

export function MoveOutForm({ tenancy, onDone }: { tenancy: Tenancy; onDone: () => void }): ReactNode {
  const params = { tenancyId: tenancy.id };
  const { transfersTo } = tenancy;
  const ended = tenancy.phase === 'ended';
  const chosen = tenancy.movedOutOn ?? tenancy.lastDay;
  const today = dateIn(useMembership().building.timezone, useNow());
  const save = useAction(turnoverApi.setMoveOut);
  const form = useForm({
    schema: turnoverApi.setMoveOut.body,
    // A lease that ran out long ago must not suggest a move-out at once.
    initial: {
      lastDay: chosen ?? (tenancy.leaseEndsOn && tenancy.leaseEndsOn >= today ? tenancy.leaseEndsOn : ''),
    },
    submit: (body) => save.run({ params, body }).then(onDone),
  });
  const lastDay = calendarDate.safeParse(form.values.lastDay).data;
  const past = lastDay !== undefined && hasLeft(lastDay, today);

  return (
    <Stack gap={space.lg}>
      <DateField
        label={t('portfolio.moveOut.lastDay')}
        hint={t('portfolio.moveOut.lastDayHint')}
        {...form.field('lastDay')}
      />
      {lastDay !== undefined && !ended && (
        <MoveOutEffects isTransfer={transfersTo !== null} tenancyId={tenancy.id} lastDay={lastDay} />
      )}
      {lastDay !== undefined && ended && !past && (
        <Banner tone="warning" message={t('portfolio.moveOut.reopens')} />
      )}
      <Submit
        form={form}
        kind={past && !ended ? 'danger' : undefined}
        label={t(chosen ? 'common.save' : 'portfolio.moveOut.schedule')}
      />
      {chosen !== null && (
        <ActionButton
          kind="secondary"
          label={t(transfersTo ? 'portfolio.transfer.undo' : 'portfolio.moveOut.cancel')}
          endpoint={turnoverApi.cancelMoveOut}
          params={params}
          confirm={{
            title: t('portfolio.moveOut.cancelTitle'),
            hint: transfersTo
              ? t('portfolio.transfer.undoHint', transfersTo)
              : t('portfolio.moveOut.cancelHint'),
            cancel: t('common.back'),
          }}
          onDone={onDone}
        />
      )}
      {!ended && (
        <ActionButton
          kind="quiet"
          label={t('portfolio.tenancy.end')}
          endpoint={turnoverApi.endTenancy}
          params={params}
          confirm={{ title: t('portfolio.tenancy.endTitle'), hint: t('portfolio.tenancy.endHint') }}
          onDone={onDone}
        />
      )}
    </Stack>
  );
}
