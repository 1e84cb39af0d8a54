import {
  amenitiesApi,
  bookingOptions,
  bookingPeriods,
  bookingSorts,
} from '@resident/domain/features/amenities/contract';
import { consoleApi } from '@resident/domain/features/console/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ListTools } from '../../core/ListTools';
import { useCan } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../core/PagedList';
import { useList } from '../../core/reads';
import { useListState } from '../../core/useListState';
import { Filters } from '../../ui/Filters';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { BookingRow } from './surface';

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>): ReactNode {
  const state = useListState(bookingOptions);
  const works = useCan('bookings.work');
  const bookings = useList(amenitiesApi.bookings, { query: state.options });
  const title = t(works ? 'amenities.bookings.all' : 'amenities.bookings.mine');
  return (
    <Screen title={title} scroll={false} onBack={() => navigation.goBack()}>
      <Filters
        label={title}
        options={bookingPeriods.map((value) => ({ value, label: t(`amenities.bookings.period.${value}`) }))}
        value={state.options.period}
        onChange={(period) => state.set({ period })}
      />
      {works && (
        <ListTools
          list={state}
          sorts={bookingSorts}
          onDates={state.set}
          exportFrom={consoleApi.exportBookings}
          title={title}
        />
      )}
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
