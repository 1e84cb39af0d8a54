import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import type { PhotoSource } from '../../platform/picker-types';
import { photoSources, pickFiles } from '../../platform/pickers';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { t } from '../../ui/translate';
import type { Uploads } from './useUploads';

const icons = { camera: Camera, library: Images, file: Paperclip };

export function AddPhoto({ uploads, iconOnly }: { uploads: Uploads; iconOnly?: boolean }): ReactNode {
  const [step, setStep] = useState<'closed' | 'choosing' | 'denied' | 'failed'>('closed');

  // The sheet stays until the picker returns: iOS cannot open one while the other is closing.
  function pickFrom(source: PhotoSource): void {
    pickFiles(source, uploads.room, uploads.kind).then(
      (picked) => {
        setStep(picked === 'denied' ? 'denied' : 'closed');
        if (picked !== 'denied') uploads.add(picked);
      },
      () => setStep('failed'),
    );
  }

  const button = {
    icon: uploads.kind === 'photos' ? Camera : Paperclip,
    label: t(uploads.kind === 'photos' ? 'files.addPhoto' : 'files.addAttachment'),
    disabled: uploads.room === 0,
    onPress: () => (photoSources.length === 1 ? pickFrom(photoSources[0]) : setStep('choosing')),
  };
  const settings = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };

  return (
    <>
      {iconOnly ? <IconButton {...button} /> : <Button kind="secondary" {...button} />}
      <Sheet open={step !== 'closed'} title={button.label} onClose={() => setStep('closed')}>
        {step === 'denied' && <Banner tone="warning" message={t('files.denied')} action={settings} />}
        {step === 'failed' && <Banner tone="danger" message={t('files.pickerFailed')} />}
        <Card padded={false}>
          {photoSources.map((source) => (
            <Row
              key={source}
              icon={icons[source]}
              title={t(`files.source.${source}`)}
              onPress={() => pickFrom(source)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
