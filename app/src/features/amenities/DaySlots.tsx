import { overlaps, slotObstacle } from '@resident/domain/core/slots';
import {
  amenitiesApi,
  type AmenityDetail,
  type Booking,
  type Slot,
} from '@resident/domain/features/amenities/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats, useNow } from '../../core/membership';
import { useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Notice } from '../../ui/Notice';
import { Pressable } from '../../ui/Pressable';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { ConfirmBooking } from './ConfirmBooking';
import { closedWhen, timesOf } from './describe';
import { InnerQueryView } from './InnerQueryView';

function stateOf({ obstacle, placesLeft }: Slot, capacity: number): string {
  if (obstacle === 'past' || obstacle === 'full') return t(`slots.obstacle.${obstacle}`);
  if (obstacle) return t(`amenities.obstacle.${obstacle}`);
  return capacity === 1 ? t('slots.open') : t('slots.placesLeft', { count: placesLeft });
}

function SlotTile({
  slot,
  capacity,
  onPress,
}: {
  slot: Slot;
  capacity: number;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const [times, state] = [timesOf(slot, useFormats()), stateOf(slot, capacity)];
  const width = useLayout().wide ? '33.33%' : '50%';
  const yours = slot.obstacle === 'yours';
  const ground = {
    backgroundColor: yours ? colors.accentSoft : slot.bookable ? colors.surface : colors.background,
    borderColor: slot.bookable ? colors.strongLine : colors.line,
  };
  return (
    <View style={[styles.cell, { width }]}>
      <Pressable
        aria-label={`${times}, ${state}`}
        disabled={!slot.bookable}
        onPress={onPress}
        style={[styles.tile, ground]}
        hoverStyle={{ borderColor: colors.accent }}
      >
        <Text variant="strong" tone={slot.bookable ? undefined : 'neutral'} style={styles.centred}>
          {times}
        </Text>
        <Text variant="muted" tone={slot.bookable || yours ? 'accent' : undefined} style={styles.centred}>
          {state}
        </Text>
      </Pressable>
    </View>
  );
}

interface Props {
  amenity: AmenityDetail;
  date: string;
  onBooked: (booking: Booking) => void;
}

export function DaySlots({ amenity, date, onBooked }: Props): ReactNode {
  const query = useRead(amenitiesApi.slots, { params: { amenityId: amenity.id }, query: { date } });
  const [chosen, setChosen] = useState<Slot>();
  const formats = useFormats();
  const now = useNow();
  const close = (): void => setChosen(undefined);

  function slotsOf(all: Slot[]): ReactNode {
    const slots = all.filter((slot) => slot.obstacle !== 'past' && slotObstacle(slot, now) !== 'past');
    if (slots.length === 0) {
      const title = t(all.length === 0 ? 'amenities.closedDay' : 'amenities.dayOver');
      return <Notice icon={CalendarOff} title={title} hint={t('amenities.closedDayHint')} />;
    }
    const closures = amenity.closures.filter((closure) => slots.some((slot) => overlaps(slot, closure)));
    return (
      <>
        {closures.map((closure) => (
          <Banner
            key={closure.id}
            tone="warning"
            message={t('amenities.closedFor', { when: closedWhen(closure, formats), reason: closure.reason })}
          />
        ))}
        <Stack row wrap gap={0} align="stretch" style={styles.grid}>
          {slots.map((slot) => (
            <SlotTile
              key={slot.startsAt}
              slot={slot}
              capacity={amenity.capacity}
              onPress={() => setChosen(slot)}
            />
          ))}
        </Stack>
      </>
    );
  }

  return (
    <>
      <InnerQueryView query={query}>{({ items }) => slotsOf(items)}</InnerQueryView>
      <Sheet
        open={chosen !== undefined}
        title={t('amenities.confirm.title', { name: amenity.name })}
        onClose={close}
      >
        {chosen && (
          <ConfirmBooking
            amenityId={amenity.id}
            slot={chosen}
            onGiveUp={close}
            onBooked={(booking) => {
              close();
              toast(t('amenities.confirm.done'));
              onBooked(booking);
            }}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  centred: { textAlign: 'center' },
});
