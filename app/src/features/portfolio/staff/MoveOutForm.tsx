import { dateIn } from '@resident/domain/core/calendar';
import { calendarDate } from '@resident/domain/core/fields';
import { formatMoney } from '@resident/domain/core/money';
import type { Tenancy } from '@resident/domain/features/portfolio/contract';
import { type MoveOutPreview, turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats, useMembership, useNow } from '../../../core/membership';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';

const counted = ['people', 'invites', 'bookings', 'schedules', 'voidedCharges', 'parcels'] as const;

function Effects({
  tenancy,
  lastDay,
  past,
}: {
  tenancy: Tenancy;
  lastDay: string;
  past: boolean;
}): ReactNode {
  const query = useRead(turnoverApi.previewMoveOut, {
    params: { tenancyId: tenancy.id },
    query: { lastDay },
  });
  const { building } = useMembership();
  const { date } = useFormats();
  const linesOf = (preview: MoveOutPreview): string[] => [
    t('portfolio.moveOut.ends'),
    ...counted
      .filter((name) => preview[name] > 0)
      .map((name) => t(`portfolio.moveOut.${name}`, { count: preview[name] })),
    ...(preview.balanceCents > 0
      ? [t('portfolio.moveOut.owes', { amount: formatMoney(preview.balanceCents, building) })]
      : []),
  ];
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <Card>
            <Text variant="strong">
              {past ? t('portfolio.moveOut.atOnce') : t('portfolio.moveOut.later', { date: date(lastDay) })}
            </Text>
            {linesOf(preview).map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </Card>
          {preview.nextStartsOn !== null && preview.nextStartsOn <= lastDay && (
            <Banner
              tone="warning"
              message={t('portfolio.moveOut.overlap', { date: date(preview.nextStartsOn) })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export function MoveOutForm({ tenancy, onDone }: { tenancy: Tenancy; onDone: () => void }): ReactNode {
  const params = { tenancyId: tenancy.id };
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
      {lastDay !== undefined && !ended && <Effects tenancy={tenancy} lastDay={lastDay} past={past} />}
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
          label={t('portfolio.moveOut.cancel')}
          endpoint={turnoverApi.cancelMoveOut}
          params={params}
          confirm={{
            title: t('portfolio.moveOut.cancelTitle'),
            hint: t('portfolio.moveOut.cancelHint'),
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
