import { formatMoney } from '@resident/domain/core/money';
import { actionName, auditFilters, doerName } from '@resident/domain/features/console/audit';
import {
  type AuditEntry,
  auditOptions,
  auditSorts,
  consoleApi,
} from '@resident/domain/features/console/contract';
import { particularsOf } from '@resident/domain/features/console/describe';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListTools } from '../../core/ListTools';
import { PagedList } from '../../core/PagedList';
import { useFormats, useMembership, useNow } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { useList } from '../../core/reads';
import { useListState } from '../../core/useListState';
import { Filters } from '../../ui/Filters';
import { Pressable } from '../../ui/Pressable';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TableHeader, tableStyles } from '../../ui/Table';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';

const columnNames = ['when', 'who', 'what', 'unit', 'subject', 'amount'] as const;

function pathOf({ chargeId, packageId, unitId }: AuditEntry): string | null {
  if (chargeId !== null) return `books/charges/${chargeId}`;
  return packageId === null ? unitId && `residents/${unitId}` : `package-desk/${packageId}`;
}

function Entry({ entry }: { entry: AuditEntry }): ReactNode {
  const open = useOpenPath();
  const formats = useFormats();
  const { building } = useMembership();
  const when = formats.dayAndTime(entry.at, useNow());
  const [who, what] = [doerName(entry.byName, t), actionName(entry.action, t)];
  const amount = entry.amountCents !== null && formatMoney(entry.amountCents, building);
  const particulars = joined(...particularsOf(entry, t, formats));
  const path = pathOf(entry);
  const onPress = path === null ? undefined : () => open(path);

  if (!useLayout().split) {
    const lines = [joined(entry.unitLabel, entry.subject, amount, particulars), joined(who, when)];
    return <Row title={what} subtitle={lines.filter(Boolean).join('\n')} onPress={onPress} />;
  }
  const cells = (
    <>
      <Text variant="muted" style={columns.when}>
        {when}
      </Text>
      <Text style={columns.who}>{who}</Text>
      <Text variant="strong" style={columns.what}>
        {what}
      </Text>
      <Text style={columns.unit}>{entry.unitLabel}</Text>
      <View style={columns.subject}>
        {entry.subject !== null && <Text>{entry.subject}</Text>}
        {particulars !== '' && <Text variant="muted">{particulars}</Text>}
      </View>
      <Text style={columns.amount}>{amount}</Text>
    </>
  );
  return onPress ? (
    <Pressable onPress={onPress} style={[tableStyles.row, styles.spaced]}>
      {cells}
    </Pressable>
  ) : (
    <View style={[tableStyles.row, styles.spaced]}>{cells}</View>
  );
}

export function AuditScreen(): ReactNode {
  const { split } = useLayout();
  const list = useListState(auditOptions);
  const title = t('console.audit.title');
  const header = (
    <TableHeader
      columns={columnNames.map((name) => ({ label: t(`console.column.${name}`), style: columns[name] }))}
      style={styles.spaced}
    />
  );
  return (
    <Screen
      title={title}
      width={split ? 'full' : 'reading'}
      scroll={false}
      banner={
        <Filters
          label={t('console.audit.show')}
          options={auditFilters.map((value) => ({ value, label: t(`console.audit.filter.${value}`) }))}
          value={list.options.show}
          onChange={(show) => list.set({ show })}
        />
      }
    >
      <ListTools
        list={list}
        sorts={auditSorts}
        onDates={list.set}
        exportFrom={consoleApi.exportAudit}
        title={title}
      />
      <PagedList
        query={useList(consoleApi.audit, { query: list.options })}
        empty={{ icon: ScrollText, title: t('console.audit.empty'), hint: t('console.audit.emptyHint') }}
        header={split ? header : undefined}
        renderItem={(entry) => <Entry entry={entry} />}
      />
    </Screen>
  );
}

const columns = StyleSheet.create({
  when: { width: 164 },
  who: { flex: 2 },
  what: { flex: 3 },
  unit: { width: 84 },
  subject: { flex: 4 },
  amount: { width: 96, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({
  spaced: { gap: space.md },
});
