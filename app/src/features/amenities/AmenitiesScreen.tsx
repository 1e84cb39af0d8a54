import { amenitiesApi, type Amenity } from '@resident/domain/features/amenities/contract';
import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { refetch } from '../../core/cache';
import { useCan, useLocale } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { hoursOf, placesOf } from './describe';
import { DayView } from './staff/DayView';
import { BookingRow } from './surface';

function AmenityRow({ amenity, onPress }: { amenity: Amenity; onPress: () => void }): ReactNode {
  const locale = useLocale();
  return (
    <Row
      icon={Armchair}
      tone={amenity.active ? 'accent' : 'neutral'}
      title={amenity.name}
      subtitle={`${hoursOf(amenity, locale)}\n${placesOf(amenity)}`}
      trailing={!amenity.active && <Badge label={t('amenities.inactive')} tone="neutral" />}
      onPress={onPress}
    />
  );
}

function NextBookings({ onSeeAll }: { onSeeAll: () => void }): ReactNode {
  const bookings = useRead(amenitiesApi.bookings, { query: { limit: 3 } }).data?.items;
  return (
    <Section title={t('amenities.bookings.mine')} action={{ label: t('common.seeAll'), onPress: onSeeAll }}>
      {bookings && (
        <Card padded={false}>
          {bookings.length === 0 && (
            <Row title={t('amenities.bookings.noneAhead')} subtitle={t('amenities.bookings.emptyHint')} />
          )}
          {bookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} />
          ))}
        </Card>
      )}
    </Section>
  );
}

export function AmenitiesScreen({ route, navigation }: ScreenProps<'Amenities'>): ReactNode {
  const amenities = useRead(amenitiesApi.list);
  const works = useCan('bookings.work');
  const manages = useCan('amenities.manage');
  const date = route.params?.date;

  return (
    <Screen
      title={t('amenities.title')}
      onRefresh={() => refetch(['amenities', 'bookings'])}
      actions={
        manages && (
          <Button
            icon={Plus}
            label={t('amenities.staff.add')}
            onPress={() => navigation.navigate('AmenityEditor')}
          />
        )
      }
    >
      <QueryView query={amenities}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice icon={Armchair} title={t('amenities.empty')} hint={t('amenities.emptyHint')} />
          ) : (
            <>
              <Card padded={false}>
                {items.map((amenity) => (
                  <AmenityRow
                    key={amenity.id}
                    amenity={amenity}
                    onPress={() => navigation.navigate('Amenity', { amenityId: amenity.id, date })}
                  />
                ))}
              </Card>
              {works ? (
                <DayView
                  amenities={items}
                  date={date}
                  onDate={(next) => navigation.setParams({ date: next })}
                />
              ) : (
                <NextBookings onSeeAll={() => navigation.navigate('Bookings')} />
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
