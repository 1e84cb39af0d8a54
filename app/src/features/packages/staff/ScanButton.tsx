import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openCameraSettings, Scanner } from '../../../platform/Scanner';
import type { CameraFault } from '../../../platform/scanner-types';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { radius } from '../../../ui/theme';
import { t } from '../../../ui/translate';

interface Props {
  onScan: (text: string) => void;
  /** The sheet has closed, with or without a scan. */
  onClosed: () => void;
}

export function ScanButton({ onScan, onClosed }: Props): ReactNode {
  const [step, setStep] = useState<'closed' | 'scanning' | CameraFault>('closed');
  // The camera may report the same code again before the sheet has gone.
  const wanted = useRef(false);

  // After the sheet has gone, since it holds the focus until then.
  const closed = useEffectEvent(onClosed);
  const isOpen = step !== 'closed';
  useEffect(() => (isOpen ? () => closed() : undefined), [isOpen]);

  function open(): void {
    wanted.current = true;
    setStep('scanning');
  }

  function close(): void {
    wanted.current = false;
    setStep('closed');
  }

  function read(text: string): void {
    if (!wanted.current) return;
    close();
    onScan(text);
  }

  const settings = openCameraSettings && { label: t('common.openSettings'), onPress: openCameraSettings };
  return (
    <>
      <Button kind="secondary" icon={ScanLine} label={t('packages.scanner.open')} onPress={open} />
      <Sheet open={isOpen} title={t('packages.scanner.open')} onClose={close}>
        {step === 'scanning' && (
          <View style={styles.picture}>
            <Scanner onRead={read} onFault={setStep} />
          </View>
        )}
        {step === 'denied' && (
          <Banner tone="warning" message={t('packages.scanner.denied')} action={settings} />
        )}
        {step === 'unavailable' && <Banner tone="warning" message={t('packages.scanner.unavailable')} />}
        <Button kind="secondary" label={t('packages.scanner.type')} onPress={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 280, borderRadius: radius.card, overflow: 'hidden', backgroundColor: 'black' },
});
