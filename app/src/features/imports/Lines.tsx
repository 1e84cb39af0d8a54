import { formatMoney } from '@resident/domain/core/money';
import type { Preview } from '@resident/domain/features/imports/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useMembership } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Filters } from '../../ui/Filters';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, type Tone } from '../../ui/theme';
import { t } from '../../ui/translate';

type FileRow = Preview['rows'][number];

const lists = ['rows', 'problems', 'skipped'] as const;
const tones: Record<NonNullable<FileRow['flag']>, Tone> = {
  imported: 'neutral',
  known: 'neutral',
  charged: 'warning',
  scheduled: 'warning',
  twin: 'warning',
  turnover: 'info',
  unitAbove: 'info',
  roommate: 'info',
  newUnit: 'info',
};

function Line({ line, children }: { line: number; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="muted" style={styles.number}>
        {t('imports.line', { line })}
      </Text>
      {children}
    </View>
  );
}

function RowLine({ row }: { row: FileRow }): ReactNode {
  const { building } = useMembership();
  const formats = useFormats();
  const [what, detail, cents] =
    'dueDate' in row
      ? [row.description, t('imports.dueOn', { date: formats.date(row.dueDate) }), row.amountCents]
      : [row.name ?? row.email, row.name === null ? null : row.email, row.rentCents];
  return (
    <Line line={row.line}>
      <Stack row wrap grow gap={space.sm} align="baseline">
        <Column least={170} gap={2}>
          <Text variant="strong">{[row.unit, what].join(' · ')}</Text>
          {detail !== null && <Text variant="muted">{detail}</Text>}
          {row.flag && (
            <Stack row>
              <Badge label={t(`imports.flag.${row.flag}`)} tone={tones[row.flag]} />
            </Stack>
          )}
        </Column>
        {cents !== null && <Text style={styles.amount}>{formatMoney(cents, building)}</Text>}
      </Stack>
    </Line>
  );
}

/** Every line of the file, under what became of it. */
export function Lines({ preview }: { preview: Preview }): ReactNode {
  const { counts } = preview;
  const [list, setList] = useState<(typeof lists)[number]>(counts.problems > 0 ? 'problems' : 'rows');
  const unlisted = counts[list] - preview[list].length;

  return (
    <Stack>
      <Filters
        label={t('imports.listLabel')}
        options={lists.map((value) => ({ value, label: t(`imports.list.${value}`), count: counts[value] }))}
        value={list}
        onChange={setList}
      />
      <Card padded={false}>
        {preview[list].map((item, index) =>
          'unit' in item ? (
            <RowLine key={index} row={item} />
          ) : (
            <Line key={index} line={item.line}>
              <Text tone={'message' in item ? 'danger' : undefined} style={styles.note}>
                {'message' in item ? item.message : item.reason}
              </Text>
            </Line>
          ),
        )}
        {(unlisted > 0 || counts[list] === 0) && (
          <Text variant="muted" style={styles.line}>
            {unlisted > 0 ? t('imports.andMore', { count: unlisted }) : t('imports.emptyList')}
          </Text>
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  number: { minWidth: 52, fontVariant: ['tabular-nums'] },
  note: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
