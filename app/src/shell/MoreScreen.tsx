import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { placeName, useMembership } from '../core/membership';
import { AccountLinks } from '../features/portfolio/AccountLinks';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';

export function MoreScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={t('navigation.more')} eyebrow={placeName(useMembership())}>
      <AccountLinks>
        <Row
          icon={ArrowLeftRight}
          title={t('portfolio.switch')}
          onPress={() => navigation.navigate('Picker')}
        />
      </AccountLinks>
    </Screen>
  );
}
