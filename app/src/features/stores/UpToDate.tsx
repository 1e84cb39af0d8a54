import { storesApi } from '@resident/domain/features/stores/contract';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../core/reads';
import { leaveFor } from '../../platform/browser';
import { installed, useNewVersion } from '../../platform/version';
import { Banner } from '../../ui/Banner';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { space, useColors } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

function MustUpdate({ storeUrl }: { storeUrl: string | null }): ReactNode {
  const action =
    storeUrl === null
      ? undefined
      : {
          kind: 'primary' as const,
          label: t('stores.update.action'),
          onPress: () => void leaveFor(storeUrl).catch(() => toast(t('stores.update.noStore'))),
        };
  return (
    <Screen title={t('appName')} width="narrow">
      <Notice
        icon={Download}
        title={t('stores.update.title')}
        hint={t('stores.update.hint')}
        action={action}
      />
    </Screen>
  );
}

/**
 * A phone asks for the oldest allowed build when it starts or comes to the front, and never waits for the
 * answer. A browser offers its new version, because reloading unasked could lose what is being typed.
 */
export function UpToDate({ children }: { children: ReactNode }): ReactNode {
  const { data } = useRead(storesApi.phoneBuilds, {}, { enabled: installed !== undefined });
  const reload = useNewVersion();
  const { background } = useColors();
  if (installed && data && installed.build < data.minimum)
    return <MustUpdate storeUrl={data.storeUrls[installed.platform]} />;
  return (
    <>
      {reload && (
        <View
          role="region"
          aria-label={t('stores.newVersion')}
          style={[styles.bar, { backgroundColor: background }]}
        >
          <Banner
            tone="info"
            message={t('stores.newVersion')}
            action={{ label: t('stores.reload'), onPress: reload }}
          />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({ bar: { padding: space.xs } });
