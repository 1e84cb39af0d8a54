/** What proves a sign-in after a restart. A browser's token is in a cookie, so it has none here. */
export interface SavedSession {
  refreshToken?: string;
}

export interface TokenStore {
  /** Null when nobody is signed in. */
  load: () => Promise<SavedSession | null>;
  save: (session: SavedSession) => Promise<void>;
  clear: () => Promise<void>;
}
