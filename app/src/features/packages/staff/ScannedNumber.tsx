import { packagesApi } from '@resident/domain/features/packages/contract';
import Barcode from 'lucide-react-native/icons/barcode';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useRead } from '../../../core/reads';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { t } from '../../../ui/translate';
import type { RoundEntry } from './useRound';

interface Props {
  trackingRef: string;
  /** These may not have reached the server yet. */
  justLogged: RoundEntry[];
  onRemove: () => void;
}

/** A number that was seen before gets a warning and nothing more, since several boxes can share one. */
export function ScannedNumber({ trackingRef, justLogged, onRemove }: Props): ReactNode {
  const earlier = useRead(packagesApi.list, { query: { search: trackingRef } }).data?.items ?? [];
  const unit = (
    justLogged.find(({ body, error }) => !error && body.trackingRef === trackingRef) ??
    earlier.find((parcel) => parcel.trackingRef === trackingRef)
  )?.unitLabel;

  return (
    <>
      <Card padded={false}>
        <Row
          icon={Barcode}
          title={trackingRef}
          subtitle={t('packages.detail.tracking')}
          trailing={<IconButton icon={X} label={t('packages.log.removeTracking')} onPress={onRemove} />}
        />
      </Card>
      {unit !== undefined && <Banner tone="warning" message={t('packages.log.twice', { unit })} />}
    </>
  );
}
