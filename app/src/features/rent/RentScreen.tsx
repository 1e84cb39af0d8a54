import { type Account, rentApi } from '@resident/domain/features/rent/contract';
import { isDebiting } from '@resident/domain/features/rent/rules';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useList, useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Filters } from '../../ui/Filters';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { DueCard } from './DueCard';
import { useMoney } from './Money';
import { PayButton } from './PayButton';
import { PayNote } from './PayNote';
import { ChargeRow, EntryRow, Rows, ScheduleRow } from './rows';
import { StatusBadge } from './StatusBadge';

const lists = ['charges', 'history'] as const;

function Owed({ account, onOpen }: { account: Account; onOpen: (chargeId: string) => void }): ReactNode {
  const money = useMoney();
  const { open, online, excessCents, schedules } = account;
  const first = open.find((charge) => !isDebiting(charge));
  return (
    <>
      {excessCents > 0 && (
        <Banner tone="info" message={t('rent.notes.overpaid', { amount: money(excessCents) })} />
      )}
      {open.length > 1 && (
        <Text variant="strong">{t('rent.totalOpen', { amount: money(account.openCents) })}</Text>
      )}
      {open.map((charge) => (
        <DueCard
          key={charge.id}
          due={charge}
          cents={charge.openCents}
          badge={<StatusBadge status={charge.status} />}
          note={charge.pending ? t(`rent.notes.${charge.pending}`) : undefined}
          action={
            <PayButton charge={charge} online={online} kind={charge === first ? 'primary' : 'secondary'} />
          }
          onPress={() => onOpen(charge.id)}
        />
      ))}
      {first && <PayNote online={online} />}
      {schedules.length > 0 && (
        <Section title={t('rent.monthly')}>
          <Card padded={false}>
            {schedules.map((schedule) => (
              <ScheduleRow key={schedule.id} schedule={schedule} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function RentScreen({ route, navigation }: ScreenProps<'Rent'>): ReactNode {
  const shown = lists.find((each) => each === route.params?.show) ?? 'charges';
  const account = useRead(rentApi.account);
  const charges = useList(rentApi.list);
  const history = useList(rentApi.history);
  const open = (chargeId: string): void => navigation.navigate('Charge', { chargeId });

  return (
    <Screen
      title={t('rent.title')}
      onRefresh={() => Promise.all([account, charges, history].map((each) => each.refetch()))}
    >
      <QueryView query={account}>
        {(data) => (
          <>
            <Owed account={data} onOpen={open} />
            <Filters
              label={t('rent.show')}
              options={lists.map((value) => ({ value, label: t(`rent.${value}`) }))}
              value={shown}
              onChange={(show) => navigation.setParams({ show })}
            />
            {shown === 'charges' ? (
              <Rows
                query={charges}
                empty={t('rent.empty')}
                renderItem={(charge) => (
                  <ChargeRow key={charge.id} charge={charge} onPress={() => open(charge.id)} />
                )}
              />
            ) : (
              <Rows
                query={history}
                empty={t('rent.noPayments')}
                renderItem={(entry) => (
                  <EntryRow key={entry.id} entry={entry} onPress={() => open(entry.chargeId)} />
                )}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
