import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useMembership } from '../../core/membership';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';

/** The number comes with the saved membership, so it also shows offline. */
export function EmergencyLine(): ReactNode {
  const phone = useMembership().building.emergencyPhone;
  if (!phone) return <Banner tone="danger" message={t('maintenance.emergency.noNumber')} />;

  const message = t('maintenance.emergency.call', { phone });
  // A comma makes the phone pause before it dials an extension.
  const digits = phone.replace(/x|ext/i, ',').replace(/[^\d+,]/g, '');
  const dial = (): void => void Linking.openURL(`tel:${digits}`).catch(() => toast(message));
  return (
    <Stack gap={space.xs}>
      <Banner
        tone="danger"
        icon={Phone}
        message={message}
        action={{ label: t('maintenance.emergency.dial'), onPress: dial }}
      />
      <Text variant="muted">{t('maintenance.emergency.hint')}</Text>
    </Stack>
  );
}
