import { amenitiesApi, type Booking, type Slot } from '@resident/domain/features/amenities/contract';
import { cancelDeadline, cancelHoursBefore } from '@resident/domain/features/amenities/rules';
import { type ReactNode, useState } from 'react';
import { useCan, useFormats, useNow } from '../../core/membership';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { type Holder, HolderFields } from './staff/HolderFields';
import { When } from './When';

interface Props {
  amenityId: string;
  slot: Slot;
  onBooked: (booking: Booking) => void;
  onGiveUp: () => void;
}

export function ConfirmBooking({ amenityId, slot, onBooked, onGiveUp }: Props): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const forOthers = useCan('bookings.work');
  const [holder, setHolder] = useState<Holder>({ place: null, residentId: null });
  const tenancyId = holder.place?.tenancyId ?? null;
  const book = useAction(amenitiesApi.book);
  const form = useForm({
    schema: amenitiesApi.book.body.pick({}),
    initial: {},
    submit: () =>
      book
        .run({ body: { amenityId, startsAt: slot.startsAt, tenancyId, residentId: holder.residentId } })
        .then(onBooked),
  });
  const deadline = cancelDeadline(slot);

  // Staff can still try another household; a resident needs another time.
  if (book.error?.refused && !forOthers) {
    return (
      <>
        <When span={slot} />
        <Banner tone="danger" message={book.error.message} />
        <Button label={t('amenities.confirm.another')} onPress={onGiveUp} />
      </>
    );
  }
  return (
    <>
      <When span={slot} />
      {forOthers ? (
        <HolderFields value={holder} onChange={setHolder} />
      ) : (
        <Text variant="muted">
          {deadline > now
            ? t('amenities.confirm.cancelUntil', { when: formats.moment(deadline) })
            : t('amenities.confirm.final', { count: cancelHoursBefore })}
        </Text>
      )}
      <Submit
        form={form}
        label={t('amenities.confirm.action')}
        blocked={forOthers && tenancyId === null ? t('amenities.confirm.chooseHome') : undefined}
      />
    </>
  );
}
