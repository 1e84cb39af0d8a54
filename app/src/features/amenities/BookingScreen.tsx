import { isStaff } from '@resident/domain/core/roles';
import { amenitiesApi, type Booking } from '@resident/domain/features/amenities/contract';
import { canCancel, cancelDeadline } from '@resident/domain/features/amenities/rules';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { DownloadButton } from '../../core/files/DownloadButton';
import { useFormats, useNow, useStanding } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Detail } from '../../ui/Detail';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { holderOf } from './describe';
import { StaffCancel } from './staff/StaffCancel';
import { When } from './When';

function Cancelling({ booking }: { booking: Booking }): ReactNode {
  const standing = useStanding();
  const formats = useFormats();
  if (!canCancel(booking, standing, useNow()))
    return <Text variant="muted">{t('amenities.bookings.tooLate')}</Text>;
  if (isStaff(standing)) return <StaffCancel bookingId={booking.id} />;
  return (
    <>
      <ActionButton
        kind="secondary"
        label={t('amenities.bookings.cancel')}
        endpoint={amenitiesApi.cancel}
        params={{ bookingId: booking.id }}
        body={{}}
        confirm={{
          title: t('amenities.bookings.cancelTitle'),
          hint: t('amenities.bookings.cancelHint'),
          cancel: t('amenities.bookings.keep'),
        }}
      />
      <Text variant="muted">
        {t('amenities.confirm.cancelUntil', { when: formats.moment(cancelDeadline(booking)) })}
      </Text>
    </>
  );
}

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>): ReactNode {
  const params = { bookingId: route.params.bookingId };
  const query = useRead(amenitiesApi.booking, { params });
  const now = useNow();

  return (
    <Screen title={t('amenities.bookings.one')} onBack={() => navigation.goBack()} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(booking) => {
          const { amenityId, cancelReason, status } = booking;
          const state = status === 'confirmed' && new Date(booking.endsAt) <= now ? 'ended' : status;
          return (
            <>
              <Card>
                <Stack row wrap justify="space-between">
                  <Column>
                    <Text variant="heading">{booking.amenityName}</Text>
                  </Column>
                  <Badge
                    label={t(`amenities.bookings.${state}`)}
                    tone={state === 'confirmed' ? 'accent' : 'neutral'}
                  />
                </Stack>
                <When span={booking} />
                <Detail icon={User}>{holderOf(booking)}</Detail>
                {cancelReason !== null && (
                  <Text>{t('amenities.bookings.reason', { reason: cancelReason })}</Text>
                )}
              </Card>
              {state === 'confirmed' && (
                <>
                  <DownloadButton
                    kind="primary"
                    icon={CalendarPlus}
                    label={t('amenities.bookings.addToCalendar')}
                    endpoint={amenitiesApi.calendar}
                    params={params}
                    fileName={t('amenities.bookings.calendarFile')}
                    action="open"
                  />
                  <Cancelling booking={booking} />
                </>
              )}
              <Button
                kind="quiet"
                label={t('amenities.bookings.seeTimes')}
                onPress={() => navigation.popTo('Amenity', { amenityId })}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
