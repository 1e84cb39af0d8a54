import { firstName } from '@resident/domain/features/accounts/rules';
import { homeApi } from '@resident/domain/features/home/contract';
import { partOfDay } from '@resident/domain/features/home/rules';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { placeName, useMembership, useNow } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useMe, useRead } from '../../core/reads';
import { Card } from '../../ui/Card';
import { dial } from '../../ui/dial';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { BookingRow } from '../amenities/surface';
import { RequestRow } from '../maintenance/surface';
import { InboxBell, PushInvitation } from '../notifications/surface';
import { MoveInCard } from '../move-in/surface';
import { WaitingPackagesRow } from '../packages/surface';
import { NextRentCard } from '../rent/surface';
import { LatestUpdates } from '../updates/surface';

export function HomeScreen(): ReactNode {
  const open = useOpenPath();
  const membership = useMembership();
  const { timezone, officePhone, emergencyPhone, isSample } = membership.building;
  const name = firstName(useMe().data?.name ?? '');
  const home = useRead(homeApi.get);

  return (
    <Screen
      title={t(`home.greeting.${partOfDay(timezone, useNow())}`, { name })}
      eyebrow={placeName(membership) + (isSample ? ` · ${t('portfolio.sample')}` : '')}
      actions={<InboxBell />}
      onRefresh={home.refetch}
    >
      <PushInvitation />
      <QueryView query={home}>
        {({ rent, moveIn, packages, requests, nextBooking }) => (
          <>
            <MoveInCard steps={moveIn} />
            <NextRentCard rent={rent} />
            <Card padded={false}>
              {packages.length > 0 && <WaitingPackagesRow parcels={packages} />}
              {requests.map((request) => (
                <RequestRow
                  key={request.id}
                  request={request}
                  onPress={() => open(`requests/${request.id}`)}
                />
              ))}
              {nextBooking && membership.building.hasAmenities && <BookingRow booking={nextBooking} />}
              <Row
                icon={Plus}
                title={t('home.reportRepair')}
                subtitle={t('home.reportRepairHint')}
                onPress={() => open('requests/new')}
              />
            </Card>
          </>
        )}
      </QueryView>
      <LatestUpdates posts={home.data?.posts ?? []} />
      {(officePhone ?? emergencyPhone) !== null && (
        <Section
          title={t('home.building')}
          action={{ label: t('office.title'), onPress: () => open('office') }}
        >
          <Card padded={false}>
            {officePhone !== null && (
              <Row
                icon={Phone}
                title={t('home.office')}
                subtitle={officePhone}
                onPress={() => dial(officePhone)}
              />
            )}
            {emergencyPhone !== null && (
              <Row
                icon={Siren}
                tone="danger"
                title={t('home.emergency')}
                subtitle={emergencyPhone}
                onPress={() => dial(emergencyPhone)}
              />
            )}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
