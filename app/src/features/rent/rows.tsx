import { lineName } from '@resident/domain/features/rent/describe';
import type { Charge, Entry, Schedule } from '@resident/domain/features/rent/shapes';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../../core/QueryView';
import { useFormats } from '../../core/membership';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { Money, useMoney } from './Money';
import { StatusBadge } from './StatusBadge';

export function ChargeRow({
  charge,
  onPress,
}: {
  charge: Charge & { unitLabel?: string };
  onPress: () => void;
}): ReactNode {
  const { date } = useFormats();
  const money = useMoney();
  const { amountCents, openCents } = charge;
  const left = openCents > 0 && openCents < amountCents && t('rent.left', { amount: money(openCents) });
  return (
    <Row
      title={joined(charge.unitLabel, charge.description)}
      subtitle={joined(t('rent.dueOn', { date: date(charge.dueDate) }), left)}
      trailing={
        <Stack gap={space.xs} align="flex-end">
          <Money cents={amountCents} />
          <StatusBadge status={charge.status} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

interface EntryProps {
  entry: Entry & { description?: string };
  action?: ReactNode;
  onPress?: () => void;
}

export function EntryRow({ entry, action, onPress }: EntryProps): ReactNode {
  const { date } = useFormats();
  return (
    <Row
      title={lineName(entry, t)}
      subtitle={joined(date(entry.on), entry.description, entry.payerName, entry.note)}
      trailing={
        <Stack gap={space.xs} align="flex-end">
          <Money cents={entry.amountCents} tone={entry.amountCents < 0 ? 'danger' : undefined} />
          {action}
        </Stack>
      }
      onPress={onPress}
    />
  );
}

export function ScheduleRow({ schedule, onPress }: { schedule: Schedule; onPress?: () => void }): ReactNode {
  const { date } = useFormats();
  const money = useMoney();
  const changes = schedule.changes.map(({ amountCents, startsOn }) =>
    t('rent.rentChange', { amount: money(amountCents), date: date(startsOn) }),
  );
  return (
    <Row
      title={schedule.description}
      subtitle={joined(t('rent.nextCharge', { date: date(schedule.nextDueDate) }), ...changes)}
      trailing={<Money cents={schedule.amountCents} />}
      onPress={onPress}
    />
  );
}

interface RowsProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: string;
  renderItem: (item: Item) => ReactElement;
}

/** A paged list for the foot of a screen that scrolls as a whole, and that says itself when it is offline. */
export function Rows<Item>({ query, empty, renderItem }: RowsProps<Item>): ReactNode {
  const { data: items, hasNextPage, isFetchingNextPage } = query;
  if (!items) return <QueryView query={query}>{() => null}</QueryView>;
  if (items.length === 0) return <Notice icon={Receipt} title={empty} />;
  return (
    <>
      <Card padded={false}>{items.map(renderItem)}</Card>
      {hasNextPage && (
        <Button
          kind="quiet"
          label={t('common.showMore')}
          busy={isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
