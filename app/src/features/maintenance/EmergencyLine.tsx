import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useMembership } from '../../core/membership';
import { Banner } from '../../ui/Banner';
import { dial } from '../../ui/dial';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { space } from '../../ui/theme';

/** The number comes with the saved membership, so it also shows offline. */
export function EmergencyLine(): ReactNode {
  const phone = useMembership().building.emergencyPhone;
  if (!phone) return <Banner tone="danger" message={t('maintenance.emergency.noNumber')} />;

  const message = t('maintenance.emergency.call', { phone });
  return (
    <Stack gap={space.xs}>
      <Banner
        tone="danger"
        icon={Phone}
        message={message}
        action={{ label: t('maintenance.emergency.dial'), onPress: () => dial(phone) }}
      />
      <Text variant="muted">{t('maintenance.emergency.hint')}</Text>
    </Stack>
  );
}
