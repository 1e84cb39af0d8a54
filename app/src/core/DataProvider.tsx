import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { onSignedOutElsewhere } from '../platform/token-store';
import { queryClient, savedCache } from './cache';
import { connectLive } from './live';
import { useOnline, watchConnection } from './online';
import { finishSignOut, forgetSession, restoreSession, useSession } from './session';

/** However recent, saved data missed whatever happened while the app was closed. */
function distrustSaved(): void {
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Restores the session, then its saved data, and keeps both live. */
export function DataProvider({ children }: { children: ReactNode }): ReactNode {
  const { status } = useSession();
  const online = useOnline();

  useEffect(() => {
    void restoreSession();
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => foreground.remove();
  }, []);
  useEffect(watchConnection, []);

  useEffect(() => {
    if (status !== 'signedIn') return;
    const stops = [connectLive(), onSignedOutElsewhere(() => void forgetSession())];
    return () => {
      for (const stop of stops) stop();
      // Android also unmounts the app when it ends its screen, and an emptied cache would be saved.
      if (useSession.getState().status !== 'signedIn') queryClient.clear();
    };
  }, [status]);

  useEffect(() => {
    if (status === 'signedOut' && online) void finishSignOut();
  }, [status, online]);

  if (status === 'loading') return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedCache} onSuccess={distrustSaved}>
      {children}
    </PersistQueryClientProvider>
  );
}
