import { standingOf } from '@resident/domain/core/roles';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { categoriesFor, type Category, channels } from '@resident/domain/features/notifications/rules';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { asApiError } from '../../core/http';
import type { ScreenProps } from '../../core/navigation';
import { useOnline } from '../../core/online';
import { QueryView } from '../../core/QueryView';
import { useMe, useRead } from '../../core/reads';
import { useAction } from '../../core/useAction';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { t } from '../../ui/translate';
import { NotificationsOffBanner } from './surface';

interface SwitchProps {
  category: Category;
  channel: (typeof channels)[number];
  saved: boolean;
}

/** Moves at once, and goes back if the change cannot be saved. */
function ChannelSwitch({ category, channel, saved }: SwitchProps): ReactNode {
  const { run } = useAction(notificationsApi.setPreference);
  const online = useOnline();
  const [chosen, setChosen] = useState<boolean>();

  function change(on: boolean): void {
    if (!online) toast(t('notifications.settings.offline'));
    if (!online || chosen !== undefined) return;
    setChosen(on);
    run({ body: { category, channel, on } })
      .catch((error: unknown) => toast(asApiError(error).message))
      .finally(() => setChosen(undefined));
  }

  return (
    <View style={styles.channel}>
      <Toggle label={t(`notifications.channels.${channel}`)} value={chosen ?? saved} onChange={change} />
    </View>
  );
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>): ReactNode {
  const preferences = useRead(notificationsApi.preferences);
  const categories = categoriesFor(useMe().data?.memberships.map(standingOf) ?? []);

  return (
    <Screen title={t('notifications.settings.title')} width="narrow" onBack={() => navigation.goBack()}>
      <NotificationsOffBanner message={t('notifications.device.off')} />
      <Text variant="muted">{t('notifications.settings.hint')}</Text>
      <QueryView query={preferences}>
        {({ off }) =>
          categories.length === 0 ? (
            <Notice title={t('notifications.settings.nothing')} />
          ) : (
            <Card padded={false}>
              {categories.map((category) => (
                <View
                  key={category}
                  role="group"
                  aria-label={t(`notifications.categories.${category}`)}
                  style={styles.category}
                >
                  <Text variant="heading">{t(`notifications.categories.${category}`)}</Text>
                  <View style={styles.channels}>
                    {channels.map((channel) => (
                      <ChannelSwitch
                        key={channel}
                        category={category}
                        channel={channel}
                        saved={!off.some((each) => each.category === category && each.channel === channel)}
                      />
                    ))}
                  </View>
                </View>
              ))}
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  category: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  channels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl },
  channel: { minWidth: 104 },
});
