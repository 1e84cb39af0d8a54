import type { WaitingParcel } from '@resident/domain/features/packages/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useOpenPath } from '../../core/navigation';
import { Row } from '../../ui/Row';
import { t } from '../../ui/translate';
import { useParcels } from './queries';

export function WaitingPackagesRow({ parcels }: { parcels: WaitingParcel[] }): ReactNode {
  const open = useOpenPath();
  // Saves the codes on the device now, since mailrooms seldom have a signal.
  useParcels('waiting');
  const [first, second] = parcels;
  return (
    <Row
      icon={Package}
      title={t('packages.waiting', { count: parcels.length })}
      subtitle={[...new Set(parcels.map(({ location }) => location))].join(' · ')}
      onPress={() => open(first && !second ? `packages/${first.id}` : 'packages')}
    />
  );
}
