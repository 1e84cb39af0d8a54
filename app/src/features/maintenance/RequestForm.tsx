import { Refusal } from '@resident/domain/core/refusal';
import { isStaff } from '@resident/domain/core/roles';
import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { mostPhotos, requestCategories } from '@resident/domain/features/maintenance/rules';
import type { ReactNode } from 'react';
import { PhotosField } from '../../core/files/PhotosField';
import { useUploads } from '../../core/files/useUploads';
import { useStanding } from '../../core/membership';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Banner } from '../../ui/Banner';
import { Choice } from '../../ui/Choice';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { HouseholdPicker, type Place } from '../portfolio/surface';
import { EmergencyLine } from './EmergencyLine';
import { OfflineHelp } from './OfflineHelp';

const places = ['home', 'commonArea'] as const;

interface Props {
  /** The resolved request that was not fixed. */
  follows?: RequestDetail;
  onSent: (request: RequestDetail) => void;
}

export function RequestForm({ follows, onSent }: Props): ReactNode {
  const asksWhose = isStaff(useStanding()) && !follows;
  const stillHolds = follows?.householdLeft ? undefined : follows;
  const create = useAction(maintenanceApi.create);
  const form = useForm({
    schema: maintenanceApi.create.body,
    draft: `request:${follows?.id ?? 'new'}`,
    initial: {
      place: follows?.unitLabel === null ? 'commonArea' : 'home',
      household: null as Place | null,
      category: follows?.category ?? null,
      location: follows?.location ?? '',
      description: '',
      photoKeys: [] as string[],
      urgent: false,
      entryPermitted: stillHolds?.entryPermitted ?? false,
      preferredTime: stillHolds?.preferredTime ?? '',
    },
    async submit(valid): Promise<void> {
      const household = asksWhose && atHome ? form.values.household : undefined;
      // The server would take a missing home for a common area.
      if (household === null) throw new Refusal(400, 'fields.required', { field: 'household' });
      const { unitId, tenancyId } = household ?? {};
      const request = await create.run({ body: { ...valid, unitId, tenancyId, followsId: follows?.id } });
      // First, or the next form would start from this one's draft.
      form.reset();
      onSent(request);
    },
  });
  const uploads = useUploads(form.field('photoKeys'), mostPhotos);
  const atHome: boolean = form.values.place === 'home';

  return (
    <Stack gap={space.lg}>
      <OfflineHelp />
      {follows && <Banner tone="info" message={t('maintenance.form.follows', { number: follows.number })} />}
      {asksWhose && (
        <Choice
          label={t('maintenance.form.for')}
          options={places.map((value) => ({ value, label: t(`maintenance.form.place.${value}`) }))}
          {...form.field('place')}
        />
      )}
      {asksWhose && atHome && (
        <HouseholdPicker label={t('maintenance.form.home')} {...form.field('household')} />
      )}
      <Choice
        label={t('maintenance.form.category')}
        options={requestCategories.map((value) => ({ value, label: t(`maintenance.category.${value}`) }))}
        {...form.field('category')}
      />
      <TextField
        label={t('maintenance.form.location')}
        placeholder={t('maintenance.form.locationExample')}
        {...form.field('location')}
      />
      <TextField
        multiline
        label={t('maintenance.form.description')}
        placeholder={t('maintenance.form.descriptionExample')}
        {...form.field('description')}
      />
      <PhotosField
        label={t('common.optional', { label: t('maintenance.form.photos') })}
        hint={t('maintenance.form.photosHint', { limit: mostPhotos })}
        uploads={uploads}
      />
      <Toggle
        label={t('maintenance.form.urgent')}
        hint={t('maintenance.form.urgentHint')}
        {...form.field('urgent')}
      />
      {form.values.urgent && <EmergencyLine />}
      {atHome && <Toggle label={t('maintenance.form.entryPermitted')} {...form.field('entryPermitted')} />}
      <TextField
        label={t('common.optional', { label: t('maintenance.form.preferredTime') })}
        placeholder={t('maintenance.form.preferredTimeExample')}
        {...form.field('preferredTime')}
      />
      <Submit form={form} label={t('maintenance.form.submit')} blocked={uploads.blocked} />
    </Stack>
  );
}
