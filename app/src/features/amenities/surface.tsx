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

/** `undated` is for a list whose heading names the day. */
export function BookingRow({ booking, undated }: { booking: Booking; undated?: boolean }): ReactNode {
  const open = useOpenPath();
  const formats = useFormats();
  const now = useNow();
  const cancelled = booking.status === 'cancelled';
  const facts = [
    !undated && formats.day(booking.startsAt, now),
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
