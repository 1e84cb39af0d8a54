import { DAY, dateIn, later } from '@resident/domain/core/calendar';
import { calendarDate } from '@resident/domain/core/fields';
import { amenitiesApi, type AmenityDetail } from '@resident/domain/features/amenities/contract';
import { daysAhead } from '@resident/domain/features/amenities/rules';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { refetch } from '../../core/cache';
import { useCan, useMembership, useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead, useReadAhead } from '../../core/reads';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Detail } from '../../ui/Detail';
import { LinkedText } from '../../ui/LinkedText';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { DayPicker } from './DayPicker';
import { DaySlots } from './DaySlots';
import { placesOf } from './describe';
import { Closures } from './staff/Closures';

function Rules({ amenity }: { amenity: AmenityDetail }): ReactNode {
  return (
    <Card>
      <Stack gap={space.xs}>
        <Detail icon={Users}>{placesOf(amenity)}</Detail>
        <Detail icon={House}>{t('amenities.limit', { count: amenity.maxActivePerUnit })}</Detail>
      </Stack>
      {amenity.rules !== '' && <LinkedText>{amenity.rules}</LinkedText>}
    </Card>
  );
}

export function AmenityScreen({ route, navigation }: ScreenProps<'Amenity'>): ReactNode {
  const { amenityId } = route.params;
  const query = useRead(amenitiesApi.get, { params: { amenityId } });
  const shown = query.error?.refused ? undefined : query.data;
  const manages = useCan('amenities.manage');
  const { timezone } = useMembership().building;
  const now = useNow();
  const lastDay = dateIn(timezone, later(now, daysAhead * DAY));
  const asked = calendarDate.safeParse(route.params.date).data ?? '';
  useReadAhead(amenitiesApi.slots, {
    params: { amenityId },
    query: { date: asked || dateIn(timezone, now) },
  });
  const edit = (): void => navigation.navigate('AmenityEditor', { amenityId });

  return (
    <Screen
      title={shown?.name ?? t('amenities.title')}
      onBack={() => navigation.goBack()}
      onRefresh={() => refetch(['amenities'])}
      actions={shown && manages && <Button kind="secondary" label={t('common.edit')} onPress={edit} />}
    >
      <QueryView query={query}>
        {(amenity) => {
          const date = asked >= amenity.today && asked <= lastDay ? asked : amenity.today;
          return (
            <>
              <Rules amenity={amenity} />
              <DayPicker
                first={amenity.today}
                last={lastDay}
                value={date}
                onChange={(next) => navigation.setParams({ date: next })}
              />
              <DaySlots
                amenity={amenity}
                date={date}
                onBooked={({ id }) => navigation.navigate('Booking', { bookingId: id })}
              />
              {manages && <Closures amenity={amenity} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
