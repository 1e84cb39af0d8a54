import { type ReactNode, useState } from 'react';
import { Submit } from '../../../core/Submit';
import { useFormats, useNow } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { Toggle } from '../../../ui/Toggle';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';
import { arrival } from '../describe';
import { DeskInput } from './DeskInput';
import { ScanButton } from './ScanButton';
import { useHandOver } from './useHandOver';

export function HandOverScreen({ navigation }: ScreenProps<'HandOver'>): ReactNode {
  const { parcels, chosen, toggle, lookUp, handOver, busy, error, done } = useHandOver();
  const [typed, setTyped] = useState('');
  const [turn, setTurn] = useState(0);
  const formats = useFormats();
  const now = useNow();
  const [first] = parcels;
  const confirming = first !== undefined && typed.trim() === '';
  const backToCode = (): void => setTurn((before) => before + 1);

  function proceed(): void {
    if (confirming) handOver();
    else if (typed.trim() !== '') lookUp(typed);
    // A code never stays on the desk's screen, and the next scan starts in an empty field.
    setTyped('');
    backToCode();
  }

  return (
    <Screen title={t('packages.pickup.title')} onBack={() => navigation.goBack()}>
      {done !== undefined && <Banner tone="accent" message={done} />}
      <DeskInput
        label={t('packages.code.label')}
        hint={t(confirming ? 'packages.pickup.confirmHint' : 'packages.pickup.hint')}
        autoCapitalize="characters"
        enterKeyHint="go"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={proceed}
        turn={turn}
      />
      {first && (
        <Section title={joined(t('portfolio.unit', { label: first.unitLabel }), first.names.join(', '))}>
          <Card>
            {parcels.map((parcel) => (
              <Toggle
                key={parcel.id}
                label={joined(parcel.location, parcel.carrier)}
                hint={joined(parcel.addressee, arrival(parcel, formats, now), parcel.trackingRef)}
                value={chosen.includes(parcel)}
                onChange={() => toggle(parcel.id)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Submit
        form={{ busy, error, faulty: false, submit: proceed }}
        label={
          confirming ? t('packages.pickup.handOver', { count: chosen.length }) : t('packages.pickup.find')
        }
        blocked={confirming && chosen.length === 0 ? t('fields.tooFew', { limit: 1 }) : undefined}
      />
      <Stack row wrap>
        <ScanButton onScan={lookUp} onClosed={backToCode} />
        <Button
          kind="quiet"
          label={t('packages.pickup.noCode')}
          onPress={() => navigation.popTo('PackageDesk')}
        />
      </Stack>
    </Screen>
  );
}
