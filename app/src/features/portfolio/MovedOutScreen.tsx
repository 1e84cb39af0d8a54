import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { placeName, useMembership } from '../../core/membership';
import { useMe } from '../../core/reads';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { dial } from '../../ui/dial';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { StillOwed } from '../rent/surface';
import { AccountLinks } from './AccountLinks';

export function MovedOutScreen(): ReactNode {
  const membership = useMembership();
  const { officePhone } = membership.building;
  const navigation = useNavigation();
  const newHome = useMe().data?.memberships.find(
    ({ building, unit, status }) => building.id === membership.building.id && unit && status === 'active',
  );
  return (
    <Screen title={t('portfolio.movedOut', { place: placeName(membership) })} width="narrow">
      {newHome ? (
        <Button
          label={t('portfolio.toNewHome', { place: placeName(newHome) })}
          onPress={() =>
            navigation.reset({ routes: [{ name: 'Place', params: { membershipId: newHome.id } }] })
          }
        />
      ) : (
        <Text>{t('portfolio.movedOutHint')}</Text>
      )}
      <StillOwed />
      {officePhone !== null && (
        <Card padded={false}>
          <Row
            icon={Phone}
            title={t('home.office')}
            subtitle={officePhone}
            onPress={() => dial(officePhone)}
          />
        </Card>
      )}
      <AccountLinks />
    </Screen>
  );
}
