import type { Parcel } from '@resident/domain/features/packages/contract';
import Barcode from 'lucide-react-native/icons/barcode';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { Photos } from '../../core/files/Photos';
import { useFormats, useNow } from '../../core/membership';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { arrival, departure } from './describe';

export function ParcelFacts({ parcel }: { parcel: Parcel }): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { status, releasedTo, addressee, trackingRef, photoKey } = parcel;
  const left = departure(parcel, formats, now);
  return (
    <>
      <Card padded={false}>
        {left !== undefined && (
          <Row
            icon={status === 'collected' ? Check : Undo}
            title={left}
            subtitle={joined(
              releasedTo && t('packages.detail.releasedTo', { name: releasedTo }),
              parcel.reason,
            )}
          />
        )}
        <Row icon={Truck} title={parcel.carrier} subtitle={arrival(parcel, formats, now)} />
        {status === 'waiting' && (
          <Row icon={MapPin} title={parcel.location} subtitle={t('packages.detail.location')} />
        )}
        {addressee !== null && (
          <Row icon={User} title={addressee} subtitle={t('packages.detail.addressee')} />
        )}
        {trackingRef ? (
          <Row icon={Barcode} title={trackingRef} subtitle={t('packages.detail.tracking')} />
        ) : null}
      </Card>
      {photoKey !== null && <Photos keys={[photoKey]} />}
    </>
  );
}
