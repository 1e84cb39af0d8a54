import type { Ledger, LedgerLine } from '@resident/domain/features/rent/books-contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { lineName } from '@resident/domain/features/rent/describe';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { FormButton } from '../../../core/FormButton';
import { QueryView } from '../../../core/QueryView';
import { DownloadButton } from '../../../core/files/DownloadButton';
import { useFormats } from '../../../core/membership';
import { useList, useRead } from '../../../core/reads';
import { useAction } from '../../../core/useAction';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { joined } from '../../../ui/joined';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { Money, useMoney } from '../Money';
import { ChargeRow, Rows, ScheduleRow } from '../rows';
import { ReasonForm } from './fields';
import { householdName } from './household';
import { ChargeForm, ScheduleChangeForm, ScheduleForm } from './ledger-forms';

function Summary({ ledger }: { ledger: Ledger }): ReactNode {
  const { id: tenancyId, balanceCents, holdReason } = ledger;
  const params = { tenancyId };
  const hold = useAction(rentApi.hold);
  return (
    <Card>
      <Stack>
        <Stack row wrap justify="space-between" align="flex-start">
          <Column gap={space.xs}>
            <Text variant="heading">{t('portfolio.unit', { label: ledger.unitLabel })}</Text>
            <Text variant="muted">{householdName(ledger)}</Text>
          </Column>
          <Stack gap={0} align="flex-end">
            <Money variant="title" cents={Math.abs(balanceCents)} />
            <Text variant="muted">
              {t(balanceCents < 0 ? 'rent.ledger.inCredit' : 'rent.column.balance')}
            </Text>
          </Stack>
        </Stack>
        {holdReason !== null && (
          <Banner tone="warning" message={t('rent.ledger.held', { reason: holdReason })} />
        )}
        <Stack row wrap gap={space.sm}>
          <FormButton kind="primary" label={t('rent.actions.create')}>
            {(close) => <ChargeForm tenancyId={tenancyId} onDone={close} />}
          </FormButton>
          {holdReason === null ? (
            <FormButton label={t('rent.actions.hold')}>
              {(close) => (
                <ReasonForm
                  action="hold"
                  about={tenancyId}
                  submit={(body) => hold.run({ params, body }).then(close)}
                />
              )}
            </FormButton>
          ) : (
            <ActionButton
              kind="secondary"
              label={t('rent.actions.release')}
              endpoint={rentApi.release}
              params={params}
            />
          )}
        </Stack>
      </Stack>
    </Card>
  );
}

function Schedules({ ledger: { id, schedules } }: { ledger: Ledger }): ReactNode {
  const [chosenId, choose] = useState<string>();
  const chosen = schedules.find((schedule) => schedule.id === chosenId);
  const close = (): void => choose(undefined);
  const add = (
    <FormButton kind="quiet" label={t('rent.actions.startSchedule')}>
      {(done) => <ScheduleForm tenancyId={id} onDone={done} />}
    </FormButton>
  );
  return (
    <Section title={t('rent.monthly')} action={add}>
      {schedules.length === 0 ? (
        <Text variant="muted">{t('rent.ledger.noSchedule')}</Text>
      ) : (
        <Card padded={false}>
          {schedules.map((schedule) => (
            <ScheduleRow key={schedule.id} schedule={schedule} onPress={() => choose(schedule.id)} />
          ))}
        </Card>
      )}
      {chosen && (
        <Sheet open title={chosen.description} onClose={close}>
          <ScheduleChangeForm schedule={chosen} onDone={close} />
        </Sheet>
      )}
    </Section>
  );
}

function LineRow({ line, onPress }: { line: LedgerLine; onPress: () => void }): ReactNode {
  const money = useMoney();
  const charge = line.kind === 'charge';
  return (
    <Row
      title={charge ? line.description : lineName(line, t)}
      subtitle={joined(useFormats().date(line.on), !charge && line.description, line.payerName, line.note)}
      trailing={
        <Stack gap={0} align="flex-end">
          <Money cents={line.changeCents} tone={line.changeCents < 0 ? 'accent' : undefined} />
          <Text variant="muted">{t('rent.ledger.after', { amount: money(line.balanceCents) })}</Text>
        </Stack>
      }
      onPress={onPress}
    />
  );
}

export function LedgerView({
  tenancyId,
  onOpen,
}: {
  tenancyId: string;
  onOpen: (chargeId: string) => void;
}): ReactNode {
  const params = { tenancyId };
  const query = useRead(rentApi.ledger, { params });
  const lines = useList(rentApi.lines, { params });
  return (
    <QueryView query={query}>
      {(ledger) => (
        <>
          <Summary ledger={ledger} />
          {ledger.open.length > 0 && (
            <Section title={t('rent.ledger.owed')}>
              <Text variant="muted">{t('rent.ledger.owedHint')}</Text>
              <Card padded={false}>
                {ledger.open.map((charge) => (
                  <ChargeRow key={charge.id} charge={charge} onPress={() => onOpen(charge.id)} />
                ))}
              </Card>
            </Section>
          )}
          {!ledger.movedOut && <Schedules ledger={ledger} />}
          <Section
            title={t('rent.ledger.lines')}
            action={
              <DownloadButton
                kind="quiet"
                label={t('rent.ledger.export')}
                endpoint={rentApi.exportLedger}
                params={params}
                fileName={`${t('rent.ledger.title')} ${ledger.unitLabel}.csv`}
                action="save"
              />
            }
          >
            <Rows
              query={lines}
              empty={t('rent.empty')}
              renderItem={(line) => (
                <LineRow key={line.id} line={line} onPress={() => onOpen(line.chargeId)} />
              )}
            />
          </Section>
        </>
      )}
    </QueryView>
  );
}
