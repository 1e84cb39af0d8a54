import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SavedSession, TokenStore } from './token-store-types';

const service = 'resident.session';

export const tokenStore: TokenStore = {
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
};

/** A phone runs one copy of the app, so there is nobody to wait for. */
export function exclusively<T>(action: () => Promise<T>): Promise<T> {
  return action();
}

/** Never fires, for the same reason. */
export const onSignedOutElsewhere: (listener: () => void) => () => void = () => () => undefined;
