import { packagesApi, type Parcel } from '@resident/domain/features/packages/contract';
import type { Match } from '@resident/domain/features/packages/matching';
import { type ReactNode, useState } from 'react';
import { useOnline } from '../../../core/online';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { HouseholdEntry } from './HouseholdEntry';

interface Props {
  parcel: Parcel;
  onDone: () => void;
}

export function ReleaseForm({ parcel, onDone }: Props): ReactNode {
  const release = useAction(packagesApi.release);
  const ofUnit = useRead(packagesApi.list, {
    query: { status: 'waiting', search: parcel.unitLabel, limit: 100 },
  });
  const others = (ofUnit.data?.items ?? []).filter(
    ({ id, tenancyId }) => id !== parcel.id && tenancyId === parcel.tenancyId,
  );
  const form = useForm({
    schema: packagesApi.release.body,
    initial: { name: '', reason: '', alsoIds: [] as string[] },
    submit: (body) => release.run({ params: { packageId: parcel.id }, body }).then(onDone),
  });
  const also = form.field('alsoIds');

  return (
    <>
      <Text variant="muted">{t('packages.release.hint')}</Text>
      <TextField label={t('packages.release.name')} {...form.field('name')} />
      <TextField
        label={t('packages.release.reason')}
        placeholder={t('packages.release.reasonExample')}
        onSubmitEditing={form.submit}
        {...form.field('reason')}
      />
      {others.length > 0 && (
        <Toggle
          label={t('packages.release.others', { count: others.length })}
          value={also.value.length > 0}
          error={also.error}
          onChange={(on) => also.onChange(on ? others.map(({ id }) => id) : [])}
        />
      )}
      <Submit form={form} label={t('packages.release.submit')} />
    </>
  );
}

export function CorrectForm({ parcel, onDone }: Props): ReactNode {
  const correct = useAction(packagesApi.correct);
  const online = useOnline();
  const [entry, setEntry] = useState('');

  function moveTo({ household: { unitId, tenancyId, unitLabel }, addressee }: Match): void {
    if (correct.busy || !online) return;
    correct.run({ params: { packageId: parcel.id }, body: { unitId, tenancyId, addressee } }).then(
      () => {
        toast(t('packages.correct.done', { unit: unitLabel }));
        onDone();
      },
      // The field shows it.
      () => undefined,
    );
  }

  return (
    <QueryView query={useRead(packagesApi.recipients)}>
      {({ households }) => (
        <HouseholdEntry
          label={t('packages.correct.entry')}
          hint={t('packages.correct.hint')}
          error={online ? correct.error?.message : t('connection.offlineAction')}
          households={households}
          value={entry}
          onChange={setEntry}
          onChoose={moveTo}
        />
      )}
    </QueryView>
  );
}

export function ReturnForm({ parcel, onDone }: Props): ReactNode {
  const markReturned = useAction(packagesApi.markReturned);
  const form = useForm({
    schema: packagesApi.markReturned.body,
    initial: { reason: '' },
    submit: (body) => markReturned.run({ params: { packageId: parcel.id }, body }).then(onDone),
  });
  return (
    <>
      <Text variant="muted">{t('packages.return.hint')}</Text>
      <TextField
        label={t('common.optional', { label: t('packages.release.reason') })}
        {...form.field('reason')}
      />
      <Submit form={form} label={t('packages.return.title')} />
    </>
  );
}
