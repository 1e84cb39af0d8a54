import type { Formats } from '@resident/domain/core/format';
import type { UnitSummary } from '@resident/domain/features/portfolio/contract';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ComponentProps, ReactNode } from 'react';
import { useFormats } from '../../../core/membership';
import { Badge } from '../../../ui/Badge';
import { Row } from '../../../ui/Row';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';

/** What the office may want to act on. A settled household has no badge. */
function flagOf(
  { households, isRetired }: UnitSummary,
  { date }: Formats,
): ComponentProps<typeof Badge> | undefined {
  if (isRetired) return { tone: 'neutral', label: t('portfolio.editUnit.retired') };
  const lastDay = households[0]?.lastDay;
  if (lastDay) return { tone: 'warning', label: t('portfolio.moveOut.leaving', { date: date(lastDay) }) };
  if (households.length === 0) return { tone: 'neutral', label: t('portfolio.vacant') };
  if (households.some(({ phase }) => phase === 'upcoming')) {
    return { tone: 'info', label: t('portfolio.phase.upcoming') };
  }
  const invited = households.reduce((sum, household) => sum + household.invited, 0);
  if (invited > 0) return { tone: 'warning', label: t('portfolio.invitedCount', { count: invited }) };
  if (households.some(({ joined }) => joined === 0))
    return { tone: 'warning', label: t('portfolio.notJoined') };
  return undefined;
}

function namesIn({ households }: UnitSummary): string {
  return joined(
    ...households.map(({ phase, names }) => {
      const listed = names.filter(Boolean).join(', ');
      return listed && phase === 'upcoming' ? t('portfolio.nextHousehold', { names: listed }) : listed;
    }),
  );
}

interface Props {
  unit: UnitSummary;
  selected: boolean;
  onPress: () => void;
}

export function UnitRow({ unit, ...row }: Props): ReactNode {
  const flag = flagOf(unit, useFormats());
  return (
    <Row
      {...row}
      icon={DoorClosed}
      tone={unit.households.length === 0 ? 'neutral' : 'accent'}
      title={t('portfolio.unit', { label: unit.label })}
      subtitle={namesIn(unit) || t('portfolio.floor', { floor: unit.floor })}
      trailing={flag && <Badge {...flag} />}
    />
  );
}
