import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { ParcelFacts } from './ParcelFacts';
import { PickupCode } from './PickupCode';
import { useOwnParcel } from './queries';

export function PackageScreen({ route, navigation }: ScreenProps<'Package'>): ReactNode {
  const query = useOwnParcel(route.params.packageId);
  return (
    <Screen title={t('packages.one')} onBack={() => navigation.goBack()} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(parcel) => (
          <>
            {parcel.pickupCode ? <PickupCode code={parcel.pickupCode} /> : null}
            <ParcelFacts parcel={parcel} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
