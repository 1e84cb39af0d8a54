import type { Parcel } from '@resident/domain/features/packages/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useNow } from '../../../core/membership';
import { markCurrent } from '../../../platform/current';
import { Pressable } from '../../../ui/Pressable';
import { Row } from '../../../ui/Row';
import { TableHeader, tableStyles } from '../../../ui/Table';
import { Text } from '../../../ui/Text';
import { joined } from '../../../ui/joined';
import { space, useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { ParcelBadge } from '../ParcelBadge';
import { whoseIs } from '../describe';

const columnNames = ['unit', 'for', 'carrier', 'location', 'age'] as const;

interface Props {
  parcel: Parcel;
  selected?: boolean;
  onPress: () => void;
}

/** Most packages at a desk are simply waiting, which needs no badge. */
function badgeOf(parcel: Parcel): ReactNode {
  return (parcel.flag ?? parcel.status !== 'waiting') && <ParcelBadge parcel={parcel} />;
}

export function DeskHeader(): ReactNode {
  return (
    <TableHeader
      columns={columnNames.map((name) => ({ label: t(`packages.column.${name}`), style: columns[name] }))}
    />
  );
}

export function DeskRow({ parcel, selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const age = useFormats().age(parcel.arrivedAt, useNow());
  const chosen = selected ? { backgroundColor: colors.accentSoft } : undefined;
  return (
    <Pressable
      onPress={onPress}
      {...markCurrent(selected)}
      style={[tableStyles.row, chosen]}
      hoverStyle={chosen}
    >
      <Text variant="strong" style={columns.unit}>
        {parcel.unitLabel}
      </Text>
      <View style={[columns.for, styles.cell]}>
        <Text numberOfLines={2}>{whoseIs(parcel)}</Text>
        {badgeOf(parcel)}
      </View>
      <Text style={columns.carrier}>{parcel.carrier}</Text>
      <Text style={columns.location}>{parcel.location}</Text>
      <Text style={columns.age}>{age}</Text>
    </Pressable>
  );
}

export function NarrowDeskRow({ parcel, onPress }: Props): ReactNode {
  const ago = useFormats().ago(parcel.arrivedAt, useNow());
  return (
    <Row
      title={joined(parcel.unitLabel, whoseIs(parcel))}
      subtitle={joined(parcel.carrier, parcel.location, ago)}
      trailing={badgeOf(parcel)}
      onPress={onPress}
    />
  );
}

const columns = StyleSheet.create({
  unit: { width: 56 },
  for: { flex: 4 },
  carrier: { width: 68 },
  location: { flex: 3 },
  age: { width: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
