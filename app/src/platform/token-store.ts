import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SavedSession, TokenStore } from './token-store-types';

const keptAs = (service: string): TokenStore => ({
  async load() {
    const entry = await getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as SavedSession) : null;
  },
  async save({ refreshToken }) {
    await setGenericPassword('session', JSON.stringify({ refreshToken }), {
      service,
      // Keeps the token out of backups and off the person's next phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
});

export const tokenStore = keptAs('resident.session');

/** The session of a sign-out that has yet to reach the server. */
export const unfinishedSignOut = keptAs('resident.unfinished-sign-out');

/** A phone runs one copy of the app, so there is nobody to wait for. */
export function exclusively<T>(action: () => Promise<T>): Promise<T> {
  return action();
}

/** Never fires, for the same reason. */
export const onSignedOutElsewhere: (listener: () => void) => () => void = () => () => undefined;
