import { amenitiesApi, bookingPeriods } from '@resident/domain/features/amenities/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useCan } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../core/PagedList';
import { useList } from '../../core/reads';
import { Filters } from '../../ui/Filters';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { BookingRow } from './surface';

export function BookingsScreen({ route, navigation }: ScreenProps<'Bookings'>): ReactNode {
  const period = bookingPeriods.find((each) => each === route.params?.period) ?? 'upcoming';
  const bookings = useList(amenitiesApi.bookings, { query: { period } });
  const title = t(useCan('bookings.work') ? 'amenities.bookings.all' : 'amenities.bookings.mine');
  return (
    <Screen title={title} scroll={false} onBack={() => navigation.goBack()}>
      <Filters
        label={title}
        options={bookingPeriods.map((value) => ({ value, label: t(`amenities.bookings.period.${value}`) }))}
        value={period}
        onChange={(next) => navigation.setParams({ period: next })}
      />
      <PagedList
        query={bookings}
        empty={{
          icon: CalendarDays,
          title: t('amenities.bookings.empty'),
          hint: t('amenities.bookings.emptyHint'),
        }}
        renderItem={(booking) => <BookingRow booking={booking} />}
      />
    </Screen>
  );
}
