import { accountsApi, type Tokens } from '@resident/domain/features/accounts/contract';
import { create } from 'zustand';
import { forgetDocuments } from '../platform/documents';
import { storage } from '../platform/storage';
import { exclusively, tokenStore, unfinishedSignOut } from '../platform/token-store';
import { ApiError, asApiError, send } from './http';

interface Session {
  status: 'loading' | 'signedOut' | 'signedIn';
  /** The server ended it, so the same person is likely to sign in next. */
  lapsed?: boolean;
}

export const useSession = create<Session>(() => ({ status: 'loading' }));

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;

// Someone leaving a shared desk will not wait out a stalled network.
const signOutWithinMs = 2000;

async function exchange(refreshToken: string | undefined): Promise<Tokens> {
  const response = await send(accountsApi.refresh, { body: { refreshToken } });
  return (await response.json()) as Tokens;
}

/** Leaves nothing of this person on the device. */
export async function forgetSession({ lapsed = false } = {}): Promise<void> {
  accessToken = undefined;
  useSession.setState({ status: 'signedOut', lapsed });
  await Promise.all([tokenStore.clear(), storage.clear(), forgetDocuments()]);
}

export async function restoreSession(): Promise<void> {
  // Android can lose the key to a saved token. Signing in again replaces both.
  const saved = await tokenStore.load().catch(() => null);
  useSession.setState({ status: saved ? 'signedIn' : 'signedOut' });
}

export async function startSession(tokens: Tokens): Promise<void> {
  await Promise.all([storage.clear(), unfinishedSignOut.clear()]);
  await tokenStore.save({ refreshToken: tokens.refreshToken });
  accessToken = tokens.accessToken;
  useSession.setState({ status: 'signedIn' });
}

/** One refresh in flight, across tabs too. Only the server's refusal signs anyone out. */
function refresh(): Promise<string> {
  refreshing ??= exclusively(async () => {
    try {
      const stored = await tokenStore.load();
      if (!stored) throw new ApiError(401, { code: 'signed_out', message: '' });
      const tokens = await exchange(stored.refreshToken);
      if (useSession.getState().status === 'signedIn') {
        await tokenStore.save({ refreshToken: tokens.refreshToken });
        accessToken = tokens.accessToken;
      }
      return tokens.accessToken;
    } catch (error) {
      if (asApiError(error).status === 401 && useSession.getState().status === 'signedIn')
        await forgetSession({ lapsed: true });
      throw error;
    }
  }).finally(() => (refreshing = undefined));
  return refreshing;
}

/** A token to try. Pass the one that was just refused to get another. */
export function tokenAfter(refused?: string): Promise<string> {
  return accessToken !== undefined && accessToken !== refused ? Promise.resolve(accessToken) : refresh();
}

export async function withToken<Result>(attempt: (token: string) => Promise<Result>): Promise<Result> {
  const token = await tokenAfter();
  try {
    return await attempt(token);
  } catch (error) {
    if (asApiError(error).status !== 401) throw error;
    return attempt(await tokenAfter(token));
  }
}

/** Signing out here always works. Offline, the server is told later. */
export async function signOut(): Promise<void> {
  const told = withToken((token) => send(accountsApi.signOut, { body: {} }, token)).then(
    () => true,
    (error: unknown) => asApiError(error).refused,
  );
  const gaveUp = new Promise<boolean>((resolve) => setTimeout(() => resolve(false), signOutWithinMs));
  const unfinished = (await Promise.race([told, gaveUp])) ? null : await tokenStore.load();
  await forgetSession();
  if (unfinished) await unfinishedSignOut.save(unfinished);
}

/** Ends on the server a session that was signed out while offline, and with it the pushes to this device. */
export async function finishSignOut(): Promise<void> {
  const unfinished = await unfinishedSignOut.load().catch(() => null);
  if (!unfinished) return;
  try {
    await send(accountsApi.signOut, { body: {} }, (await exchange(unfinished.refreshToken)).accessToken);
  } catch (error) {
    if (!asApiError(error).refused) return;
  }
  await unfinishedSignOut.clear();
}
