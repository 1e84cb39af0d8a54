import type { Membership } from '@resident/domain/features/accounts/contract';
import type { ReactNode } from 'react';
import { placeName } from '../../core/membership';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { AccountLinks } from './AccountLinks';

export function MovedOutScreen({ membership }: { membership: Membership }): ReactNode {
  return (
    <Screen title={t('portfolio.movedOut', { place: placeName(membership) })} width="narrow">
      <Text>{t('portfolio.movedOutHint')}</Text>
      <AccountLinks />
    </Screen>
  );
}
