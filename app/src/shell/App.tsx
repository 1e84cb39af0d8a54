import { useIsRestoring } from '@tanstack/react-query';
import { Component, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '../core/DataProvider';
import { useChosenLanguage, useStartingLanguage } from '../core/language';
import { QueryView } from '../core/QueryView';
import { useMe } from '../core/reads';
import { useSession } from '../core/session';
import { NameScreen } from '../features/accounts/NameScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { usePushDevice } from '../features/notifications/device';
import { UpToDate } from '../features/stores/UpToDate';
import { PlatformProviders } from '../platform/Providers';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Surroundings } from '../ui/Surroundings';
import { t } from '../ui/translate';
import { ToastHost } from '../ui/ToastHost';
import { useOpenedLinks } from './opened-links';
import { RootNavigator } from './RootNavigator';

class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const action = { label: t('common.retry'), onPress: () => this.setState({ failed: false }) };
    return (
      <Screen title={t('appName')} width="narrow">
        <Notice title={t('navigation.crashed')} action={action} />
      </Screen>
    );
  }
}

function SignedIn(): ReactNode {
  const me = useMe();
  const restoring = useIsRestoring();
  useChosenLanguage(me.data?.language);
  if (me.data) return me.data.name === '' ? <NameScreen /> : <RootNavigator me={me.data} />;
  if (restoring) return null;
  return (
    <Screen title={t('appName')} width="narrow">
      <QueryView query={me}>{() => null}</QueryView>
    </Screen>
  );
}

/** The navigator mounts only after sign-in, so a link that was opened before it still leads to its screen. */
export function App(): ReactNode {
  const { status } = useSession();
  usePushDevice();
  useOpenedLinks();
  if (!useStartingLanguage()) return null;
  return (
    <SafeAreaProvider>
      <Surroundings>
        <DataProvider>
          <PlatformProviders>
            <UpToDate>
              <ErrorBoundary>{status === 'signedIn' ? <SignedIn /> : <SignInScreen />}</ErrorBoundary>
            </UpToDate>
            <ToastHost />
          </PlatformProviders>
        </DataProvider>
      </Surroundings>
    </SafeAreaProvider>
  );
}
