import {
  type AffectedBooking,
  amenitiesApi,
  type AmenityDetail,
  type NewClosure,
} from '@resident/domain/features/amenities/contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/DateField';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { TimeField } from '../../../ui/TimeField';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { AffectedList } from './AffectedList';

export function ClosureForm({ amenity, onDone }: { amenity: AmenityDetail; onDone: () => void }): ReactNode {
  const params = { amenityId: amenity.id };
  const preview = useAction(amenitiesApi.previewClosure);
  const close = useAction(amenitiesApi.close);
  const [pending, setPending] = useState<{ body: NewClosure; affected: AffectedBooking[] }>();
  const form = useForm({
    schema: amenitiesApi.close.body,
    initial: {
      firstDay: amenity.today,
      lastDay: amenity.today,
      fromTime: null as string | null,
      untilTime: null as string | null,
      reason: '',
    },
    draft: `closure-${amenity.id}`,
    async submit(body) {
      const { items: affected } = await preview.run({ params, body });
      if (affected.length > 0) setPending({ body, affected });
      else await close.run({ params, body }).then(onDone);
    },
  });
  const [firstDay, lastDay] = [form.field('firstDay'), form.field('lastDay')];
  const [fromTime, untilTime] = [form.field('fromTime'), form.field('untilTime')];

  if (pending) {
    return (
      <>
        <Text variant="strong">{t('amenities.affected.title', { count: pending.affected.length })}</Text>
        <Text>{t('amenities.affected.told')}</Text>
        <AffectedList bookings={pending.affected} />
        <ActionButton
          kind="danger"
          label={t('amenities.affected.cancel')}
          endpoint={amenitiesApi.close}
          params={params}
          body={pending.body}
          onDone={onDone}
        />
        <Button kind="secondary" label={t('common.back')} onPress={() => setPending(undefined)} />
      </>
    );
  }
  return (
    <>
      <DateField
        label={t('amenities.closures.firstDay')}
        {...firstDay}
        onChange={(date) => {
          firstDay.onChange(date);
          if (date > lastDay.value) lastDay.onChange(date);
        }}
      />
      <DateField label={t('amenities.closures.lastDay')} {...lastDay} />
      <Toggle
        label={t('amenities.closures.wholeDays')}
        value={fromTime.value === null}
        onChange={(whole) => {
          fromTime.onChange(whole ? null : amenity.openTime);
          untilTime.onChange(whole ? null : amenity.closeTime);
        }}
      />
      {fromTime.value !== null && (
        <>
          <TimeField label={t('amenities.closures.fromTime')} {...fromTime} />
          <TimeField label={t('amenities.closures.untilTime')} {...untilTime} />
        </>
      )}
      <TextField
        label={t('amenities.bookings.why')}
        hint={t('amenities.closures.reasonHint')}
        {...form.field('reason')}
      />
      <Submit form={form} label={t('amenities.closures.save')} />
    </>
  );
}
