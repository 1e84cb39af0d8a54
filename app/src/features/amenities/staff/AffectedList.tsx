import type { AffectedBooking } from '@resident/domain/features/amenities/contract';
import type { ReactNode } from 'react';
import { useFormats, useNow } from '../../../core/membership';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { t } from '../../../ui/translate';
import { holderOf, timesOf } from '../describe';

export function AffectedList({ bookings }: { bookings: AffectedBooking[] }): ReactNode {
  const formats = useFormats();
  const now = useNow();
  return (
    <Card padded={false}>
      {bookings.map((booking) => (
        <Row
          key={booking.id}
          title={holderOf(booking)}
          subtitle={`${formats.day(booking.startsAt, now)} · ${timesOf(booking, formats)}`}
          trailing={<Badge label={t(`amenities.affected.misfit.${booking.misfit}`)} tone="warning" />}
        />
      ))}
    </Card>
  );
}
