import type { ReactNode } from 'react';
import { useOnline } from '../../core/online';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { EmergencyLine } from './EmergencyLine';

/** Says that no request can be sent, and whom to call instead. */
export function OfflineHelp(): ReactNode {
  if (useOnline()) return null;
  return (
    <>
      <Text variant="muted">{t('maintenance.offline')}</Text>
      <EmergencyLine />
    </>
  );
}
