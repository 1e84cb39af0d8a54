import type { ReactNode } from 'react';
import { placeName, useMembership } from '../core/membership';
import { AccountLinks } from '../features/portfolio/AccountLinks';
import { Screen } from '../ui/Screen';
import { t } from '../ui/translate';

export function MoreScreen(): ReactNode {
  return (
    <Screen title={t('navigation.more')} eyebrow={placeName(useMembership())}>
      <AccountLinks />
    </Screen>
  );
}
