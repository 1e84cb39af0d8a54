import { type Debtor, debtorOptions, debtorSorts } from '@resident/domain/features/rent/books-contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { ageLimits, ages } from '@resident/domain/features/rent/rules';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListTools } from '../../../core/ListTools';
import { PagedList } from '../../../core/PagedList';
import { useFormats } from '../../../core/membership';
import { useList } from '../../../core/reads';
import { useListState } from '../../../core/useListState';
import { markCurrent } from '../../../platform/current';
import { Filters } from '../../../ui/Filters';
import { Pressable } from '../../../ui/Pressable';
import { Row } from '../../../ui/Row';
import { TableHeader, tableStyles } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import { joined } from '../../../ui/joined';
import { useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { Money, useMoney } from '../Money';
import { ChargeRow } from '../rows';
import { householdName } from './household';

interface Props {
  chosenId: string | undefined;
  onOpen: (tenancyId: string) => void;
}

export function Households({ search, chosenId, onOpen }: Props & { search: string }): ReactNode {
  return (
    <PagedList
      query={useList(rentApi.ledgers, { query: { search } })}
      empty={{ icon: Receipt, title: t('rent.books.none.ledgers') }}
      renderItem={(household) => (
        <Row
          title={household.unitLabel}
          subtitle={householdName(household)}
          trailing={
            <Money
              cents={household.balanceCents}
              variant={household.balanceCents === 0 ? 'muted' : 'strong'}
            />
          }
          selected={household.id === chosenId}
          onPress={() => onOpen(household.id)}
        />
      )}
    />
  );
}

function DebtorColumns({ debtor, chosenId, onOpen }: Props & { debtor: Debtor }): ReactNode {
  const money = useMoney();
  const colors = useColors();
  const selected = debtor.id === chosenId;
  const chosen = selected ? { backgroundColor: colors.accentSoft } : undefined;
  const owed = ages.map(
    (age) => debtor.byAge[age] > 0 && `${t(`rent.column.${age}`)} ${money(debtor.byAge[age])}`,
  );
  return (
    <Pressable
      aria-label={joined(debtor.unitLabel, householdName(debtor), ...owed)}
      onPress={() => onOpen(debtor.id)}
      {...markCurrent(selected)}
      style={[tableStyles.row, chosen]}
      hoverStyle={chosen}
    >
      <View style={styles.who}>
        <Text variant="strong">{debtor.unitLabel}</Text>
        <Text variant="muted">{householdName(debtor)}</Text>
      </View>
      {ages.map((age) => (
        <Text key={age} style={styles.age}>
          {debtor.byAge[age] > 0 ? money(debtor.byAge[age]) : '–'}
        </Text>
      ))}
    </Pressable>
  );
}

export function Arrears(props: Props): ReactNode {
  const { split } = useLayout();
  const { date } = useFormats();
  const state = useListState(debtorOptions);
  const header = (
    <TableHeader
      columns={(['household', ...ages] as const).map((column) => ({
        label: t(`rent.column.${column}`),
        style: column === 'household' ? styles.who : styles.age,
      }))}
    />
  );
  return (
    <>
      <ListTools
        list={state}
        sorts={debtorSorts}
        searchLabel={t('rent.books.search')}
        exportFrom={rentApi.exportArrears}
        title={t('rent.exports.arrears')}
      />
      <Filters
        label={t('console.list.lateness.label')}
        options={ages.map((value, index) => {
          const days = ageLimits[index - 1];
          return {
            value,
            label: days ? t('console.list.lateness.over', { days }) : t('console.list.lateness.any'),
          };
        })}
        value={state.options.age}
        onChange={(age) => state.set({ age })}
      />
      <PagedList
        query={useList(rentApi.arrears, { query: state.options })}
        empty={{ icon: Receipt, title: t('rent.books.none.arrears') }}
        header={split ? header : undefined}
        renderItem={(debtor) =>
          split ? (
            <DebtorColumns debtor={debtor} {...props} />
          ) : (
            <Row
              title={joined(debtor.unitLabel, householdName(debtor))}
              subtitle={t('rent.books.since', { date: date(debtor.since) })}
              trailing={<Money cents={debtor.lateCents} tone="danger" />}
              onPress={() => props.onOpen(debtor.id)}
            />
          )
        }
      />
    </>
  );
}

export function Charges({
  show,
  onOpen,
}: {
  show: 'open' | 'overpaid';
  onOpen: (chargeId: string) => void;
}): ReactNode {
  return (
    <PagedList
      query={useList(rentApi.list, { query: { show } })}
      empty={{ icon: Receipt, title: t(`rent.books.none.${show}`) }}
      renderItem={(charge) => <ChargeRow charge={charge} onPress={() => onOpen(charge.id)} />}
    />
  );
}

const styles = StyleSheet.create({
  who: { flex: 4 },
  age: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
