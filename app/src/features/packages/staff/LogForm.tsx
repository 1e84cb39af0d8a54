import type { Recipient } from '@resident/domain/features/packages/contract';
import { type Match, matchHouseholds } from '@resident/domain/features/packages/matching';
import { carrierOf, tidyTracking } from '@resident/domain/features/packages/tracking';
import { type ReactNode, useState } from 'react';
import { PhotosField } from '../../../core/files/PhotosField';
import { useUploads } from '../../../core/files/useUploads';
import { useOnline } from '../../../core/online';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';
import { CarrierField } from './CarrierField';
import { HouseholdEntry } from './HouseholdEntry';
import { ScanButton } from './ScanButton';
import { ScannedNumber } from './ScannedNumber';
import { useParcelDraft } from './useParcelDraft';
import type { Round } from './useRound';

interface Props {
  households: Recipient[];
  lastLocation: string | null;
  round: Round;
}

export function LogForm({ households, lastLocation, round }: Props): ReactNode {
  const { values, field, take } = useParcelDraft({ carrier: '', location: lastLocation ?? '' });
  const uploads = useUploads(field('photoKey'), 1);
  const [entry, setEntry] = useState('');
  const [extras, setExtras] = useState(false);
  const [turn, setTurn] = useState(0);
  const blocked = useOnline() ? uploads.blocked : t('connection.offlineAction');
  const backToEntry = (): void => setTurn((before) => before + 1);

  function log(match: Match): void {
    const body = blocked === undefined ? take(match) : undefined;
    if (!body) return;
    round.add(match.household.unitLabel, body);
    setEntry('');
    backToEntry();
  }

  function track(scanned: string): void {
    const trackingRef = tidyTracking(scanned);
    const carrier = carrierOf(trackingRef);
    field('trackingRef').onChange(trackingRef);
    if (carrier) field('carrier').onChange(carrier);
    backToEntry();
  }

  return (
    <>
      <CarrierField {...field('carrier')} />
      <TextField
        label={t('packages.log.location')}
        placeholder={t('packages.log.locationExample')}
        enterKeyHint="next"
        onSubmitEditing={backToEntry}
        {...field('location')}
      />
      <HouseholdEntry
        label={t('packages.log.entry')}
        hint={t('packages.log.entryHint')}
        error={blocked}
        households={households}
        value={entry}
        onChange={setEntry}
        onChoose={log}
        onTracking={(text) => {
          track(text);
          setEntry('');
        }}
        turn={turn}
      />
      {values.trackingRef !== '' && (
        <ScannedNumber
          trackingRef={values.trackingRef}
          justLogged={round.entries}
          onRemove={() => track('')}
        />
      )}
      <Stack row wrap>
        <ScanButton
          onScan={(text) => (matchHouseholds(text, households).all.length > 0 ? setEntry(text) : track(text))}
          onClosed={backToEntry}
        />
        {!extras && <Button kind="quiet" label={t('packages.log.extras')} onPress={() => setExtras(true)} />}
      </Stack>
      {extras && (
        <>
          <TextField
            label={t('common.optional', { label: t('packages.log.addressee') })}
            onSubmitEditing={backToEntry}
            {...field('addressee')}
          />
          <PhotosField label={t('common.optional', { label: t('packages.log.photo') })} uploads={uploads} />
        </>
      )}
    </>
  );
}
