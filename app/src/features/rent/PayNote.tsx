import type { OnlinePayment } from '@resident/domain/features/rent/shapes';
import type { ReactNode } from 'react';
import { useOnline } from '../../core/online';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';

/** Why Pay is missing or disabled, when it is. */
export function PayNote({ online }: { online: OnlinePayment }): ReactNode {
  const connected = useOnline();
  if (online !== 'available') return <Text variant="muted">{t(`rent.notes.${online}`)}</Text>;
  return !connected && <Text variant="muted">{t('rent.notes.offline')}</Text>;
}
