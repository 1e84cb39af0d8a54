import { rentApi } from '@resident/domain/features/rent/contract';
import { periodName } from '@resident/domain/features/rent/describe';
import { canReverse, isDebiting } from '@resident/domain/features/rent/rules';
import type { ChargeDetail } from '@resident/domain/features/rent/shapes';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { QueryView } from '../../core/QueryView';
import { DownloadButton } from '../../core/files/DownloadButton';
import { useCan, useFormats, useLocale } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { Money, useMoney } from './Money';
import { PayButton } from './PayButton';
import { PayNote } from './PayNote';
import { StatusBadge } from './StatusBadge';
import { EntryRow } from './rows';
import { ChargeActions, ReverseButton } from './staff/ChargeActions';

function Notes({ charge, staff }: { charge: ChargeDetail; staff: boolean }): ReactNode {
  const amount = useMoney()(charge.excessCents);
  const { pending, trouble, voidReason } = charge;
  return (
    <>
      {pending && (
        <Banner
          tone="info"
          message={t(`rent.notes.${staff && pending === 'page' ? 'staffPage' : pending}`)}
        />
      )}
      {trouble && charge.openCents > 0 && <Banner tone="danger" message={t(`rent.notes.${trouble}`)} />}
      {charge.excessCents > 0 && (
        <Banner
          tone="warning"
          message={t(staff ? 'rent.notes.staffOverpaid' : 'rent.notes.overpaid', { amount })}
        />
      )}
      {voidReason !== null && <Text>{t('rent.notes.void', { reason: voidReason })}</Text>}
    </>
  );
}

function PayActions({ charge }: { charge: ChargeDetail }): ReactNode {
  if (charge.openCents === 0 || isDebiting(charge)) return null;
  return (
    <>
      <PayNote online={charge.online} />
      <PayButton charge={charge} online={charge.online} />
      {charge.pending === 'page' && (
        <ActionButton
          kind="secondary"
          label={t('rent.cancelPayment')}
          endpoint={rentApi.cancelPayment}
          params={{ chargeId: charge.id }}
        />
      )}
    </>
  );
}

function Overview({ charge, staff }: { charge: ChargeDetail; staff: boolean }): ReactNode {
  const locale = useLocale();
  const money = useMoney();
  const due = t('rent.dueOn', { date: useFormats().date(charge.dueDate) });
  const partly = charge.openCents > 0 && charge.openCents < charge.amountCents;
  return (
    <Card>
      <Stack>
        <Stack row wrap justify="space-between" align="flex-start">
          <Column gap={space.xs}>
            <Text variant="heading">{joined(staff && charge.unitLabel, charge.description)}</Text>
            <Text variant="muted">{joined(periodName(charge.period, locale), due)}</Text>
          </Column>
          <StatusBadge status={charge.status} />
        </Stack>
        <Stack row wrap gap={space.sm} align="baseline">
          <Money variant="title" cents={partly ? charge.openCents : charge.amountCents} />
          {partly && <Text variant="muted">{t('rent.leftOf', { amount: money(charge.amountCents) })}</Text>}
        </Stack>
        <Notes charge={charge} staff={staff} />
        {staff ? <ChargeActions charge={charge} /> : <PayActions charge={charge} />}
      </Stack>
    </Card>
  );
}

function Entries({ charge, staff }: { charge: ChargeDetail; staff: boolean }): ReactNode {
  return (
    <Section title={t('rent.history')}>
      <Card padded={false}>
        {charge.entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            action={
              <Stack row wrap gap={space.xs} justify="flex-end">
                {entry.kind === 'payment' && (
                  <DownloadButton
                    label={t('rent.receipt')}
                    endpoint={rentApi.receipt}
                    params={{ entryId: entry.id }}
                    fileName={`${t('rent.receipt')} ${entry.on}.html`}
                    action="open"
                  />
                )}
                {staff && canReverse(entry, charge) && <ReverseButton entryId={entry.id} />}
              </Stack>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export function ChargeScreen({ route: { params }, navigation }: ScreenProps<'Charge'>): ReactNode {
  const query = useRead(rentApi.get, { params: { chargeId: params.chargeId } });
  const staff = useCan('rent.manage');
  return (
    <Screen title={t('rent.charge')} onBack={() => navigation.goBack()} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(charge) => (
          <>
            <Overview charge={charge} staff={staff} />
            {charge.entries.length > 0 && <Entries charge={charge} staff={staff} />}
            {staff && (
              <Button
                kind="quiet"
                label={t('rent.ledger.open')}
                onPress={() => navigation.popTo('Ledger', { tenancyId: charge.tenancyId })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
