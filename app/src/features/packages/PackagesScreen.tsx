import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { PagedList } from '../../core/PagedList';
import { useFormats, useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { Filters } from '../../ui/Filters';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';
import { NotificationsOffBanner } from '../notifications/surface';
import { arrival, departure, spokenCode } from './describe';
import { useParcels } from './queries';

export function PackagesScreen({ route, navigation }: ScreenProps<'Packages'>): ReactNode {
  const tab = route.params?.status === 'closed' ? 'closed' : 'waiting';
  const parcels = useParcels(tab);
  const formats = useFormats();
  const now = useNow();

  return (
    <Screen
      title={t('packages.title')}
      scroll={false}
      banner={
        <>
          <NotificationsOffBanner message={t('packages.notificationsOff')} />
          <Filters
            label={t('packages.filter.label')}
            options={[
              { value: 'waiting', label: t('packages.status.waiting') },
              { value: 'closed', label: t('packages.status.collected') },
            ]}
            value={tab}
            onChange={(status) => navigation.setParams({ status })}
          />
        </>
      }
    >
      <PagedList
        query={parcels}
        empty={{ icon: Package, title: t(`packages.empty.${tab}`), hint: t(`packages.empty.${tab}Hint`) }}
        renderItem={(parcel) => (
          <Row
            icon={Package}
            tone={parcel.status === 'waiting' ? 'accent' : 'neutral'}
            title={joined(parcel.carrier, parcel.addressee)}
            subtitle={[parcel.location, arrival(parcel, formats, now), departure(parcel, formats, now)]
              .filter(Boolean)
              .join('\n')}
            trailing={
              parcel.pickupCode && (
                <Text
                  variant="strong"
                  tone="accent"
                  aria-label={spokenCode(parcel.pickupCode)}
                  style={{ letterSpacing: 1.5 }}
                >
                  {parcel.pickupCode}
                </Text>
              )
            }
            onPress={() => navigation.navigate('Package', { packageId: parcel.id })}
          />
        )}
      />
    </Screen>
  );
}
