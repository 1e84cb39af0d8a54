import type { Today } from '@resident/domain/features/console/contract';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useMembership } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { BookingRow } from '../amenities/surface';
import { RequestRow } from '../maintenance/surface';

// A roster with no dates starts every tenancy today.
const movesAtOnce = 6;

/** The day's visits, moves and bookings. A part with nothing in it is left out. */
export function Agenda({ today: { visits, moves, bookings } }: { today: Today }): ReactNode {
  const open = useOpenPath();
  const { hasAmenities } = useMembership().building;
  const [mostMoves, setMostMoves] = useState(movesAtOnce);
  return (
    <>
      {visits && visits.length > 0 && (
        <Section title={t('console.agenda.visits')}>
          <Card padded={false}>
            {visits.map((request) => (
              <RequestRow
                key={request.id}
                request={request}
                onPress={() => open(`maintenance/${request.id}`)}
              />
            ))}
          </Card>
        </Section>
      )}
      {moves && moves.length > 0 && (
        <Section title={t('console.agenda.moves')}>
          <Card padded={false}>
            {moves.slice(0, mostMoves).map(({ tenancyId, unitId, unitLabel, direction, names }) => (
              <Row
                key={tenancyId + direction}
                icon={direction === 'in' ? LogIn : LogOut}
                tone="info"
                title={joined(unitLabel, names.join(', '))}
                subtitle={t(`console.agenda.${direction}`)}
                onPress={() => open(`residents/${unitId}`)}
              />
            ))}
            {moves.length > mostMoves && (
              <Row title={t('common.showMore')} onPress={() => setMostMoves(mostMoves * 4)} />
            )}
          </Card>
        </Section>
      )}
      {hasAmenities && bookings && bookings.length > 0 && (
        <Section
          title={t('console.agenda.bookings')}
          action={{ label: t('common.seeAll'), onPress: () => open('amenities') }}
        >
          <Card padded={false}>
            {bookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} undated />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
