import {
  type AffectedBooking,
  amenitiesApi,
  type Amenity,
  type AmenitySettings,
} from '@resident/domain/features/amenities/contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { NumberField } from '../../../ui/NumberField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { AffectedList } from './AffectedList';
import { HoursFields } from './HoursFields';

const starter: AmenitySettings = {
  name: '',
  rules: '',
  openTime: '09:00',
  closeTime: '21:00',
  weekdayHours: [],
  slotMinutes: 60,
  capacity: 1,
  maxActivePerUnit: 2,
  active: true,
};

interface Props {
  /** Left out for a new one. */
  amenity?: Amenity;
  onDone: (saved: Amenity) => void;
}

export function AmenityForm({ amenity, onDone }: Props): ReactNode {
  const params = { amenityId: amenity?.id };
  const create = useAction(amenitiesApi.create);
  const preview = useAction(amenitiesApi.previewChange);
  const save = useAction(amenitiesApi.save);
  const [pending, setPending] = useState<{ body: AmenitySettings; affected: AffectedBooking[] }>();
  const initial: AmenitySettings = amenity ?? starter;
  const form = useForm({
    schema: amenitiesApi.create.body,
    initial,
    draft: `amenity-${amenity?.id ?? 'new'}`,
    async submit(body) {
      if (!amenity) return create.run({ body }).then(onDone);
      const { items: affected } = await preview.run({ params, body });
      if (affected.length > 0) setPending({ body, affected });
      else onDone(await save.run({ params, body }));
    },
  });
  const confirmed = {
    endpoint: amenitiesApi.save,
    params,
    onDone(saved: Amenity) {
      setPending(undefined);
      onDone(saved);
    },
  };

  return (
    <>
      <Card>
        <TextField label={t('amenities.editor.name')} autoCapitalize="words" {...form.field('name')} />
        <TextField
          label={t('common.optional', { label: t('amenities.editor.rules') })}
          multiline
          {...form.field('rules')}
        />
      </Card>
      <HoursFields form={form} />
      <Card>
        <NumberField label={t('amenities.editor.slotMinutes')} {...form.field('slotMinutes')} />
        <NumberField
          label={t('amenities.editor.capacity')}
          hint={t('amenities.editor.capacityHint')}
          {...form.field('capacity')}
        />
        <NumberField label={t('amenities.editor.maxActivePerUnit')} {...form.field('maxActivePerUnit')} />
        <Toggle
          label={t('amenities.editor.active')}
          hint={t('amenities.editor.activeHint')}
          {...form.field('active')}
        />
      </Card>
      <Submit form={form} label={t(amenity ? 'common.save' : 'amenities.staff.add')} />
      <Sheet
        open={pending !== undefined}
        title={t('amenities.affected.title', { count: pending?.affected.length ?? 0 })}
        onClose={() => setPending(undefined)}
      >
        {pending && (
          <>
            <Text>{t(pending.body.active ? 'amenities.affected.choose' : 'amenities.affected.told')}</Text>
            <AffectedList bookings={pending.affected} />
            {pending.body.active && (
              <ActionButton {...confirmed} label={t('amenities.affected.keep')} body={pending.body} />
            )}
            <ActionButton
              {...confirmed}
              kind="danger"
              label={t('amenities.affected.cancel')}
              body={{ ...pending.body, cancelAffected: true }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
