import { DAY } from '@resident/domain/core/calendar';
import type { Topic } from '@resident/domain/core/live';
import { standingOf } from '@resident/domain/core/roles';
import type { Me, Membership } from '@resident/domain/features/accounts/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { savesStaffData, storage } from '../platform/storage';
import type { ApiError } from './http';
import { useSession } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { topics?: readonly Topic[]; scope?: string; saved?: boolean };
  }
}

export const meKey = ['me'];
// A timer cannot run longer than 24 days.
const keptFor = 21 * DAY;

/** Data belongs to a membership in one standing, and goes when either ends. */
export function scopeOf(membership: Membership): string {
  return `${membership.id}:${standingOf(membership)}`;
}

export const queryClient = new QueryClient({
  defaultOptions: { queries: { staleTime: 30_000, gcTime: keptFor, retry: false } },
  queryCache: new QueryCache({
    onSuccess(data, { queryKey }) {
      if (queryKey[0] !== meKey[0]) return;
      const held = (data as Me).memberships.map(scopeOf);
      queryClient.removeQueries({
        predicate: ({ meta }) => meta?.scope !== undefined && !held.includes(meta.scope),
      });
    },
    onError({ code }) {
      if (code === 'no_access' || code === 'forbidden') void refetch(['me']);
    },
  }),
});

export function refetch(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.topics?.some((topic) => topics.includes(topic)) ?? false,
  });
}

/** Any query with data is kept, or a failed refetch would erase what the next offline start needs. */
function isSaved({ state, meta, queryKey }: Query): boolean {
  if (state.data === undefined || state.error?.refused) return false;
  if (queryKey[0] !== meKey[0]) return meta?.saved === true;
  return savesStaffData || (state.data as Me).memberships.some(({ role }) => role === 'resident');
}

const savedPages = 5;

/** Every page that is saved is written at each change, and fetched again at the next start. */
function firstPagesOf(data: unknown): unknown {
  if (!(data instanceof Object && 'pageParams' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, savedPages), pageParams: pageParams.slice(0, savedPages) };
}

const persister = createAsyncStoragePersister({
  key: 'resident.cache',
  throttleTime: 0,
  storage: {
    getItem: async (key) => (useSession.getState().status === 'signedIn' ? storage.getItem(key) : null),
    // A save that was waiting its turn must not land after a sign-out.
    setItem: async (key, value) => useSession.getState().status === 'signedIn' && storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
  },
  // Errors are not plain data, and the next start asks again anyway.
  serialize: (client) =>
    JSON.stringify(client, (key, value: unknown) =>
      key === 'error' || key === 'fetchFailureReason' ? null : value,
    ),
});

const saveAfterMs = 300;
let unsaved: PersistedClient | undefined;

/** The first of a run of changes is a screen starting to open, which a save at once would hold up. */
function saveSoon(client: PersistedClient): void {
  if (!unsaved) {
    setTimeout(() => {
      if (unsaved) void persister.persistClient(unsaved);
      unsaved = undefined;
    }, saveAfterMs);
  }
  unsaved = client;
}

export const savedCache: PersistQueryClientProviderProps['persistOptions'] = {
  maxAge: keptFor,
  persister: { ...persister, persistClient: saveSoon },
  dehydrateOptions: { shouldDehydrateQuery: isSaved, serializeData: firstPagesOf },
};
