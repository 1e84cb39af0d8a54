import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { spokenCode } from './describe';

export function PickupCode({ code }: { code: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('packages.code.picture')} style={styles.paper}>
        <QRCode value={code} size={184} />
      </View>
      <Text
        variant="title"
        aria-label={spokenCode(code)}
        {...{ 'aria-level': 2 }}
        selectable
        style={styles.code}
      >
        {code}
      </Text>
      <View>
        <Text style={styles.centred}>{t('packages.code.show')}</Text>
        <Text variant="muted" style={styles.centred}>
          {t('packages.code.coversAll')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  // Scanners need dark on light with a clear margin, in dark mode too.
  paper: { backgroundColor: 'white', padding: space.xl, borderRadius: radius.card },
  code: { letterSpacing: 5 },
  centred: { textAlign: 'center' },
});
