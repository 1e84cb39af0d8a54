import type { TokenStore } from './token-store-types';

const marker = 'signed-in';

// Another tab signed in. The cookie is shared, so this tab is that person's too.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === marker && newValue !== null) location.reload();
});

/** The token is in a cookie that scripts cannot read. The marker tells an offline start that there is one. */
export const tokenStore: TokenStore = {
  load: () => Promise.resolve(localStorage.getItem(marker) ? {} : null),
  save() {
    localStorage.setItem(marker, 'yes');
    return Promise.resolve();
  },
  clear() {
    localStorage.removeItem(marker);
    return Promise.resolve();
  },
};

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
