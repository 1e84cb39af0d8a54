import { useNavigation } from '@react-navigation/native';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { calendarDate } from '@resident/domain/core/fields';
import { amenitiesApi, type Amenity } from '@resident/domain/features/amenities/contract';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useFormats, useLocale, useMembership, useNow } from '../../../core/membership';
import { useRead } from '../../../core/reads';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { holderOf, longDate, timesOf } from '../describe';
import { InnerQueryView } from '../InnerQueryView';

interface Props {
  amenities: Amenity[];
  /** From the URL. Anything but a date means today. */
  date: string | undefined;
  onDate: (date: string | undefined) => void;
}

export function DayView({ amenities, date: asked, onDate }: Props): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useMembership().building;
  const locale = useLocale();
  const formats = useFormats();
  const today = dateIn(timezone, useNow());
  const date = calendarDate.safeParse(asked).data ?? today;
  const day = useRead(amenitiesApi.day, { query: { date } });
  const step = (days: number) => (): void => onDate(addDays(date, days));

  return (
    <>
      <Stack row gap={0}>
        <Stack grow>
          <Text variant="heading">{longDate(locale, date)}</Text>
        </Stack>
        {date !== today && <Button kind="quiet" label={t('time.today')} onPress={() => onDate(undefined)} />}
        <IconButton icon={ChevronLeft} label={t('amenities.staff.previousDay')} onPress={step(-1)} />
        <IconButton icon={ChevronRight} label={t('amenities.staff.nextDay')} onPress={step(1)} />
      </Stack>
      <InnerQueryView query={day}>
        {({ items }) =>
          items.length === 0 ? (
            <Card padded={false}>
              <Row title={t('amenities.staff.nothingBooked')} subtitle={t('amenities.staff.bookHint')} />
            </Card>
          ) : (
            amenities
              .filter(({ id }) => items.some(({ amenityId }) => amenityId === id))
              .map(({ id, name }) => (
                <Stack key={id} gap={space.xs}>
                  <Text variant="muted">{name}</Text>
                  <Card padded={false}>
                    {items
                      .filter(({ amenityId }) => amenityId === id)
                      .map((booking) => (
                        <Row
                          key={booking.id}
                          title={timesOf(booking, formats)}
                          subtitle={holderOf(booking)}
                          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
                        />
                      ))}
                  </Card>
                </Stack>
              ))
          )
        }
      </InnerQueryView>
      <Button
        kind="quiet"
        label={t('amenities.bookings.all')}
        onPress={() => navigation.navigate('Bookings')}
      />
    </>
  );
}
