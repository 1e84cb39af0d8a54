import type { TokenStore } from './token-store-types';

const marker = 'signed-in';

// Another tab signed in. The cookie is shared, so this tab is that person's too.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === marker && newValue !== null) location.reload();
});

/** The token is in a cookie that scripts cannot read. A marker tells an offline start that there is one. */
const markedBy = (key: string): TokenStore => ({
  load: () => Promise.resolve(localStorage.getItem(key) ? {} : null),
  save() {
    localStorage.setItem(key, 'yes');
    return Promise.resolve();
  },
  clear() {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
});

export const tokenStore = markedBy(marker);

/** The session of a sign-out that has yet to reach the server. */
export const unfinishedSignOut = markedBy('unfinished-sign-out');

/** Tabs share the cookie, so they take turns at replacing it. */
export async function exclusively<T>(action: () => Promise<T>): Promise<T> {
  return await navigator.locks.request('session', action);
}

/** Calls the listener when another tab signs out. */
export function onSignedOutElsewhere(listener: () => void): () => void {
  const onChange = ({ key, newValue }: StorageEvent): void => {
    // The key is null when the whole store was cleared.
    if ((key === marker || key === null) && newValue === null) listener();
  };
  window.addEventListener('storage', onChange);
  return () => {
    window.removeEventListener('storage', onChange);
  };
}
