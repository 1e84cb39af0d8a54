import { amenitiesApi, type AmenityDetail } from '@resident/domain/features/amenities/contract';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { t } from '../../../ui/translate';
import { closedWhen } from '../describe';
import { ClosureForm } from './ClosureForm';

export function Closures({ amenity }: { amenity: AmenityDetail }): ReactNode {
  const formats = useFormats();
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  return (
    <Section
      title={t('amenities.closures.title')}
      action={{ label: t('amenities.closures.add'), onPress: () => setAdding(true) }}
    >
      <Card padded={false}>
        {amenity.closures.length === 0 && <Row title={t('amenities.closures.none')} />}
        {amenity.closures.map((closure) => (
          <Row
            key={closure.id}
            title={closedWhen(closure, formats)}
            subtitle={closure.reason}
            trailing={
              <ActionButton
                iconOnly
                icon={Trash}
                label={t('amenities.closures.remove')}
                endpoint={amenitiesApi.reopen}
                params={{ closureId: closure.id }}
                confirm={{
                  title: t('amenities.closures.removeTitle'),
                  hint: t('amenities.closures.removeHint'),
                }}
              />
            }
          />
        ))}
      </Card>
      <Sheet open={adding} title={t('amenities.closures.add')} onClose={close}>
        <ClosureForm amenity={amenity} onDone={close} />
      </Sheet>
    </Section>
  );
}
