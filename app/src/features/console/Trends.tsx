import { formatMoney } from '@resident/domain/core/money';
import { consoleApi } from '@resident/domain/features/console/contract';
import { type Span, spans } from '@resident/domain/features/console/rules';
import { periodName } from '@resident/domain/features/rent/describe';
import { periodOf } from '@resident/domain/features/rent/schedule-rules';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { QueryView } from '../../core/QueryView';
import { useFormats, useLocale, useMembership } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { Card } from '../../ui/Card';
import { Filters } from '../../ui/Filters';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { BarChart, ChartPager } from './BarChart';
import { Figure } from './Figure';
import { dateWords, duration, nothing, shareCollected, stars } from './describe';
import { useSteadyRead } from './useSteadyRead';

/** As many bars as leave each wide enough to press. */
function useBarCount(): number {
  const { width } = useWindowDimensions();
  return width < 360 ? 5 : width < 1200 ? 6 : 8;
}

/** A month of another year says which. */
function monthLabel(date: string, back: number, locale: string): string {
  return dateWords(date, locale, back === 0 ? { month: 'short' } : { month: 'numeric', year: '2-digit' });
}

function Summary({ figures }: { figures: Parameters<typeof Figure>[0][] }): ReactNode {
  return (
    <Stack row wrap align="flex-start">
      {figures.map((figure) => (
        <Stack key={figure.label} gap={0} style={styles.figure}>
          <Figure {...figure} />
        </Stack>
      ))}
    </Stack>
  );
}

export function RepairTrend({ by, onSpan }: { by: Span; onSpan: (by: Span) => void }): ReactNode {
  const open = useOpenPath();
  const locale = useLocale();
  const formats = useFormats();
  const count = useBarCount();
  const [back, setBack] = useState(0);
  const trend = useSteadyRead(consoleApi.repairTrend, { query: { by, count, back } });
  const title = t('console.chart.repairs');
  const rated = (rating: number | null): string =>
    rating === null ? nothing : t('console.chart.ratingOf', { rating: stars(rating, locale) });

  return (
    <Section title={title} action={<ChartPager chart={title} back={back} step={count} onChange={setBack} />}>
      <Card>
        <Filters
          label={t('console.chart.by')}
          options={spans.map((value) => ({ value, label: t(`console.chart.${value}`) }))}
          value={by}
          onChange={(next) => {
            setBack(0);
            onSpan(next);
          }}
        />
        <QueryView query={trend}>
          {({ periods, overall }) => (
            <>
              <BarChart
                bars={periods.map(({ from, until, resolved, medianHours, rating }) => ({
                  key: from,
                  value: resolved,
                  above: String(resolved),
                  below:
                    by === 'week'
                      ? dateWords(from, locale, { month: 'numeric', day: 'numeric' })
                      : monthLabel(from, back, locale),
                  spoken: joined(
                    t('console.chart.resolvedIn', {
                      period:
                        by === 'week'
                          ? t('console.chart.weekOf', { date: formats.date(from) })
                          : periodName(periodOf(from), locale),
                      number: resolved,
                    }),
                    medianHours !== null && duration(medianHours),
                    rating !== null && rated(rating),
                  ),
                  onPress: () => open(`maintenance?status=resolved&from=${from}&until=${until}`),
                }))}
              />
              <Summary
                figures={[
                  { label: t('console.chart.resolved'), value: String(overall.resolved) },
                  { label: t('console.chart.median'), value: duration(overall.medianHours) },
                  {
                    label: t('console.chart.rating'),
                    value: rated(overall.rating),
                    note: t('console.chart.ratings', { count: overall.ratings }),
                  },
                ]}
              />
            </>
          )}
        </QueryView>
      </Card>
    </Section>
  );
}

export function RentTrend(): ReactNode {
  const open = useOpenPath();
  const locale = useLocale();
  const { building } = useMembership();
  const count = Math.min(useBarCount(), 6);
  const [back, setBack] = useState(0);
  const trend = useSteadyRead(consoleApi.rentTrend, { query: { count, back } });
  const title = t('console.chart.rent');
  const money = (cents: number): string => formatMoney(cents, building);

  return (
    <Section title={title} action={<ChartPager chart={title} back={back} step={count} onChange={setBack} />}>
      <Card>
        <QueryView query={trend}>
          {({ periods }) => {
            const total = (part: 'chargedCents' | 'collectedCents'): number =>
              periods.reduce((sum, month) => sum + month[part], 0);
            return (
              <>
                <BarChart
                  bars={periods.map((month) => ({
                    key: month.from,
                    value: month.collectedCents,
                    whole: month.chargedCents,
                    above: shareCollected(month),
                    below: monthLabel(month.from, back, locale),
                    spoken: joined(
                      periodName(periodOf(month.from), locale),
                      t('console.figure.partOf', {
                        part: money(month.collectedCents),
                        whole: money(month.chargedCents),
                      }),
                    ),
                    onPress: () => open(`books?period=${periodOf(month.from)}`),
                  }))}
                />
                <Summary
                  figures={[
                    { label: t('console.chart.collected'), value: money(total('collectedCents')) },
                    {
                      label: t('console.chart.outstanding'),
                      value: money(total('chargedCents') - total('collectedCents')),
                    },
                  ]}
                />
              </>
            );
          }}
        </QueryView>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
