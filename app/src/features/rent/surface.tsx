import { rentApi, type RentCard } from '@resident/domain/features/rent/contract';
import type { ReactNode } from 'react';
import { useOpenPath } from '../../core/navigation';
import { useRead } from '../../core/reads';
import { t } from '../../ui/translate';
import { DueCard } from './DueCard';
import { PayButton } from './PayButton';
import { StatusBadge } from './StatusBadge';

export function NextRentCard({
  rent: { charge, openCount, upcoming, online },
}: {
  rent: RentCard;
}): ReactNode {
  const open = useOpenPath();
  const onPress = (): void => open('rent');
  if (!charge)
    return (
      upcoming && (
        <DueCard due={upcoming} cents={upcoming.amountCents} note={t('rent.nothingDue')} onPress={onPress} />
      )
    );
  return (
    <DueCard
      due={charge}
      cents={charge.openCents}
      badge={charge.status !== 'due' && <StatusBadge status={charge.status} />}
      note={openCount > 1 ? t('rent.moreOpen', { count: openCount - 1 }) : undefined}
      action={<PayButton charge={charge} online={online} />}
      onPress={onPress}
    />
  );
}

/** The oldest open charge, for a screen that has not loaded Home. */
export function StillOwed(): ReactNode {
  const { data } = useRead(rentApi.account);
  const charge = data?.open[0];
  if (!data || !charge) return null;
  return <NextRentCard rent={{ charge, openCount: data.open.length, upcoming: null, online: data.online }} />;
}
