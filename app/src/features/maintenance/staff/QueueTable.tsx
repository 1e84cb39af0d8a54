import type { RequestSummary } from '@resident/domain/features/maintenance/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useNow } from '../../../core/membership';
import { markCurrent } from '../../../platform/current';
import { Badge } from '../../../ui/Badge';
import { Pressable } from '../../../ui/Pressable';
import { TableHeader, tableStyles } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import { space, useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { StatusBadge } from '../StatusBadge';
import { headline, isPressing, placeOf } from '../describe';

const columnNames = ['unit', 'problem', 'status', 'assignee', 'age'] as const;

export function QueueHeader(): ReactNode {
  return (
    <TableHeader
      columns={columnNames.map((name) => ({ label: t(`maintenance.column.${name}`), style: columns[name] }))}
    />
  );
}

interface Props {
  request: RequestSummary;
  selected: boolean;
  onPress: () => void;
}

export function QueueRow({ request, selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const age = useFormats().age(request.createdAt, useNow());
  const chosen = selected ? { backgroundColor: colors.background } : undefined;
  return (
    <Pressable
      onPress={onPress}
      {...markCurrent(selected)}
      style={[tableStyles.row, chosen]}
      hoverStyle={chosen}
    >
      {selected && <View style={[styles.mark, { backgroundColor: colors.accent }]} />}
      <Text variant={request.unitLabel === null ? 'muted' : 'strong'} style={columns.unit}>
        {placeOf(request)}
      </Text>
      <View style={[columns.problem, styles.cell]}>
        <Text numberOfLines={2}>{headline(request)}</Text>
        {isPressing(request) && <Badge label={t('maintenance.urgent')} tone="danger" />}
      </View>
      <View style={[columns.status, styles.cell]}>
        <StatusBadge status={request.status} />
      </View>
      <Text numberOfLines={1} style={columns.assignee}>
        {request.assigneeName?.split(' ')[0] ?? '–'}
      </Text>
      <Text style={columns.age}>{age}</Text>
    </Pressable>
  );
}

const columns = StyleSheet.create({
  unit: { width: 60 },
  problem: { flex: 1 },
  status: { width: 100 },
  assignee: { width: 72 },
  age: { width: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 3 },
});
