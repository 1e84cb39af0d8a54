import { isStaff } from '@resident/domain/core/roles';
import type { Booking } from '@resident/domain/features/amenities/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormats, useNow, useStanding } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { holderOf, timesOf } from './describe';

export function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const open = useOpenPath();
  const formats = useFormats();
  const cancelled = booking.status === 'cancelled';
  const facts = [
    formats.day(booking.startsAt, useNow()),
    timesOf(booking, formats),
    isStaff(useStanding()) && holderOf(booking),
  ];
  return (
    <Row
      icon={CalendarDays}
      tone={cancelled ? 'neutral' : 'accent'}
      title={booking.amenityName}
      subtitle={joined(...facts)}
      trailing={cancelled && <Badge label={t('amenities.bookings.cancelled')} tone="neutral" />}
      onPress={() => open(`amenities/bookings/${booking.id}`)}
    />
  );
}
