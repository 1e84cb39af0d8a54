import { dateIn } from '@resident/domain/core/calendar';
import { formatMoney } from '@resident/domain/core/money';
import { type MoveOutPreview, turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { hasLeft } from '@resident/domain/features/portfolio/turnover-rules';
import type { ReactNode } from 'react';
import { useFormats, useMembership, useNow } from '../../../core/membership';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';

const counted = ['people', 'invites', 'bookings', 'schedules', 'voidedCharges', 'parcels'] as const;
const lostInTransfer = ['people', 'schedules', 'voidedCharges'] as const;

interface Props {
  tenancyId: string;
  lastDay: string;
  isTransfer?: boolean;
}

export function MoveOutEffects({ tenancyId, lastDay, isTransfer }: Props): ReactNode {
  const query = useRead(turnoverApi.previewMoveOut, { params: { tenancyId }, query: { lastDay } });
  const { building } = useMembership();
  const { date } = useFormats();
  const past = hasLeft(lastDay, dateIn(building.timezone, useNow()));
  const linesOf = (preview: MoveOutPreview): string[] => [
    t('portfolio.moveOut.ends'),
    ...(isTransfer ? [t('portfolio.transfer.goesAlong')] : []),
    ...(isTransfer ? lostInTransfer : counted)
      .filter((name) => preview[name] > 0)
      .map((name) => t(`portfolio.moveOut.${name}`, { count: preview[name] })),
    ...(preview.balanceCents > 0
      ? [t('portfolio.moveOut.owes', { amount: formatMoney(preview.balanceCents, building) })]
      : []),
  ];
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <Card>
            <Text variant="strong">
              {past ? t('portfolio.moveOut.atOnce') : t('portfolio.moveOut.later', { date: date(lastDay) })}
            </Text>
            {linesOf(preview).map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </Card>
          {preview.nextStartsOn !== null && preview.nextStartsOn <= lastDay && (
            <Banner
              tone="warning"
              message={t('portfolio.moveOut.overlap', { date: date(preview.nextStartsOn) })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
