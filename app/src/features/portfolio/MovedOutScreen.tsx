import type { ReactNode } from 'react';
import { placeName, useMembership } from '../../core/membership';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { AccountLinks } from './AccountLinks';

export function MovedOutScreen(): ReactNode {
  return (
    <Screen title={t('portfolio.movedOut', { place: placeName(useMembership()) })} width="narrow">
      <Text>{t('portfolio.movedOutHint')}</Text>
      <AccountLinks />
    </Screen>
  );
}
