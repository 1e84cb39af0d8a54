import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useOpenPath } from '../../core/navigation';
import { devicePush } from '../../platform/push';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { radius, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { turnOnPush, useDevice } from './device';
import { useUnreadCount } from './queries';

/** The system asks only once, so it asks after a tap on this, which has said what for. */
export function PushInvitation({
  message = t('notifications.device.invitation'),
}: {
  message?: string;
}): ReactNode {
  const { permission, offered } = useDevice();
  if (permission !== 'unasked' || !offered) return null;
  const action = { label: t('notifications.device.turnOn'), onPress: turnOnPush };
  return <Banner tone="accent" icon={Bell} message={message} action={action} />;
}

/** Says `message` while this device may not show notifications, with the way to change that. */
export function NotificationsOffBanner({ message }: { message: string }): ReactNode {
  const { permission } = useDevice();
  if (permission !== 'denied') return <PushInvitation message={message} />;
  const { openSettings } = devicePush;
  const action = openSettings && {
    label: t('notifications.device.openSettings'),
    onPress: () => void openSettings(),
  };
  return <Banner tone="info" icon={BellOff} message={message} action={action} />;
}

export function InboxBell(): ReactNode {
  const colors = useColors();
  const open = useOpenPath();
  const count = useUnreadCount();
  const label = count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title');
  return (
    <View>
      <IconButton icon={Bell} label={label} onPress={() => open('notifications')} />
      {count > 0 && (
        <Text
          aria-hidden
          maxFontSizeMultiplier={1.2}
          style={[styles.count, { backgroundColor: colors.accent, color: colors.onAccent }]}
        >
          {count}
        </Text>
      )}
    </View>
  );
}

export function NotificationSettingsLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <Row
        icon={Bell}
        title={t('notifications.settings.title')}
        subtitle={t('notifications.settings.summary')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 2,
    end: 0,
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
    fontSize: 11,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
});
