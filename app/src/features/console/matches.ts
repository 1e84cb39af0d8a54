import type { Formats } from '@resident/domain/core/format';
import type { Matches } from '@resident/domain/features/console/contract';
import { mostMatches, withoutPrefix } from '@resident/domain/features/console/rules';
import type { LucideIcon } from 'lucide-react-native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Package from 'lucide-react-native/icons/package';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { headline } from '../maintenance/surface';

interface Match {
  key: string;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  path: string;
}

interface Group {
  name: keyof Matches;
  matches: Match[];
  /** The list that holds the rest, when there may be more: older requests are found only there. */
  rest: string | false;
}

export function groupsOf(
  { units, people, requests, packages }: Matches,
  typed: string,
  formats: Formats,
  now: Date,
): Group[] {
  const search = `search=${encodeURIComponent(withoutPrefix(typed))}`;
  const group = (name: keyof Matches, list: string, matches: Match[]): Group => ({
    name,
    matches,
    rest: (matches.length === mostMatches || name === 'requests') && list + search,
  });
  return [
    group(
      'units',
      'residents?',
      units.map(({ id, label, names }) => ({
        key: id,
        icon: DoorClosed,
        title: t('portfolio.unit', { label }),
        subtitle: names.join(', '),
        path: `residents/${id}`,
      })),
    ),
    group(
      'people',
      'residents?',
      people.map(({ name, unitId, unitLabel, phone, status }, index) => ({
        key: `${unitId} ${index}`,
        icon: User,
        title: name || t('roles.resident'),
        subtitle: joined(unitLabel, phone, status !== 'active' && t(`console.search.${status}`)),
        path: `residents/${unitId}`,
      })),
    ),
    group(
      'requests',
      'maintenance?status=all&',
      requests.map((request) => ({
        key: request.id,
        icon: Wrench,
        title: headline(request),
        subtitle: joined(
          t('maintenance.numbered', { number: request.number }),
          request.unitLabel ?? t('maintenance.commonArea'),
          t(`maintenance.status.${request.status}`),
        ),
        path: `maintenance/${request.id}`,
      })),
    ),
    group(
      'packages',
      'package-desk?status=all&',
      packages.map((parcel) => ({
        key: parcel.id,
        icon: Package,
        title: joined(parcel.carrier, parcel.trackingRef),
        subtitle: joined(
          parcel.unitLabel,
          t(`packages.status.${parcel.status}`),
          formats.day(parcel.arrivedAt, now),
        ),
        path: `package-desk/${parcel.id}`,
      })),
    ),
  ].filter(({ matches }) => matches.length > 0);
}
