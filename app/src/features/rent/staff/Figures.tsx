import type { Collection } from '@resident/domain/features/rent/books-contract';
import { ages, totalOf } from '@resident/domain/features/rent/rules';
import { addMonths } from '@resident/domain/features/rent/schedule-rules';
import { periodName } from '@resident/domain/features/rent/describe';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useLocale } from '../../../core/membership';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { IconButton } from '../../../ui/IconButton';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { noHeading, useMoney } from '../Money';

interface Props {
  period: string;
  /** Undefined until they have loaded. */
  figures: Collection | undefined;
  onPeriod: (period: string) => void;
}

function Figure({
  label,
  value = '–',
  note = ' ',
}: {
  label: string;
  value?: string;
  note?: string;
}): ReactNode {
  return (
    <Stack gap={0}>
      <Text variant="muted">{label}</Text>
      <Text variant="title" {...noHeading} style={{ fontVariant: ['tabular-nums'] }}>
        {value}
      </Text>
      <Text variant="muted">{note}</Text>
    </Stack>
  );
}

export function Figures({ period, figures, onPeriod }: Props): ReactNode {
  const locale = useLocale();
  const money = useMoney();
  const { split } = useLayout();
  const month = figures && {
    // Rounded down, so that 100% means all of it.
    value:
      figures.chargedCents > 0
        ? `${Math.floor((100 * figures.collectedCents) / figures.chargedCents)}%`
        : undefined,
    note: t('rent.books.ofCharged', {
      collected: money(figures.collectedCents),
      charged: money(figures.chargedCents),
    }),
  };
  const unpaid = figures && {
    value: money(figures.unpaidCents + figures.debitingCents),
    note: t('rent.books.debiting', { amount: money(figures.debitingCents) }),
  };
  const late = figures && {
    value: money(totalOf(ages.map((age) => ({ amountCents: figures.lateByAge[age] })))),
    note: t('rent.books.lateCharges', { count: figures.lateCharges }),
  };
  return (
    <Stack row align="stretch">
      <Card style={{ flex: 3 }}>
        <Stack row wrap gap={space.xs}>
          <Column>
            <Figure label={t('rent.books.collected', { month: periodName(period, locale) })} {...month} />
          </Column>
          <IconButton
            icon={ChevronLeft}
            label={t('rent.books.earlier')}
            onPress={() => onPeriod(addMonths(period, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('rent.books.later')}
            onPress={() => onPeriod(addMonths(period, 1))}
          />
        </Stack>
      </Card>
      {split && (
        <>
          <Card style={{ flex: 2 }}>
            <Figure label={t('rent.books.unpaid')} {...unpaid} />
          </Card>
          <Card style={{ flex: 2 }}>
            <Figure label={t('rent.books.late')} {...late} />
          </Card>
        </>
      )}
    </Stack>
  );
}
