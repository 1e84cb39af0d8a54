import type { Arguments, Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import type { Page } from '@resident/domain/core/page';
import { accountsApi, type Me } from '@resident/domain/features/accounts/contract';
import {
  infiniteQueryOptions,
  keepPreviousData,
  noop,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { savesStaffData } from '../platform/storage';
import { call } from './api';
import { meKey, queryClient, scopeOf } from './cache';
import type { Given } from './http';
import { MembershipContext } from './membership';
import { restoreSession, useSession } from './session';

interface Options {
  enabled?: boolean;
  /** In milliseconds, for what no hint announces. */
  refetchInterval?: number;
}
type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

/** A read's arguments and its place in the cache, as the current membership. */
export function useScoped<E extends Endpoint>(
  endpoint: E,
  given: Given<E>,
): { given: Given<E>; queryKey: unknown[]; meta: QueryMeta } {
  const current = use(MembershipContext);
  const membership = endpoint.path.includes('{membershipId}') ? current : null;
  const scope = membership ? scopeOf(membership) : undefined;
  // A search is not worth keeping, and desks are shared, so a browser keeps no staff data.
  const searching = Boolean((given.query as { search?: string } | undefined)?.search);
  const saved = !searching && (savesStaffData || membership?.role === 'resident');
  return {
    given: { ...given, params: { membershipId: membership?.id, ...given.params } as Given<E>['params'] },
    queryKey: [endpoint.path, scope, given],
    meta: { topics: endpoint.topics, scope, saved },
  };
}

/** Set around a screen that is drawn ahead and out of sight, where no effect would start its reads. */
export const Rehearsing = createContext(false);

function useFetchesAhead(queryKey: unknown[], { enabled = true }: Options): boolean {
  return use(Rehearsing) && enabled && !queryClient.getQueryState(queryKey);
}

/** A read as the current membership. It refetches when one of its endpoint's topics changes. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  asked: Given<E> = {},
  options: Options = {},
): UseQueryResult<OutputOf<E>> {
  const { given, ...identity } = useScoped(endpoint, asked);
  const query = { ...identity, queryFn: () => call(endpoint, given) };
  if (useFetchesAhead(query.queryKey, options)) queryClient.query(query).catch(noop);
  return useQuery({ ...query, ...options });
}

/** Starts a read that a part of the screen will make once other data is in, so that the two travel together. */
export function useReadAhead<E extends Endpoint>(endpoint: E, asked: Given<E> = {}): void {
  const { given, ...identity } = useScoped(endpoint, asked);
  usePrefetchQuery({ ...identity, queryFn: () => call(endpoint, given) });
}

/** `useRead` for a paged list, as one array of the items loaded so far. */
export function useList<E extends Endpoint>(
  endpoint: E,
  asked: Given<E> = {},
  options: Options = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const { given, queryKey, meta } = useScoped(endpoint, asked);
  const query = infiniteQueryOptions({
    meta,
    queryKey: [...queryKey, 'pages'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...given, query: { ...(given as Arguments).query, cursor } } as Given<E>) as Promise<
        Page<ItemOf<E>>
      >,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  if (useFetchesAhead(query.queryKey, options)) queryClient.infiniteQuery(query).catch(noop);
  return useInfiniteQuery({
    ...query,
    ...options,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: (previous, last) =>
      last?.meta?.scope === meta.scope ? keepPreviousData(previous) : undefined,
  });
}

const meQuery = {
  queryKey: meKey,
  meta: { topics: accountsApi.me.topics },
  queryFn: () => call(accountsApi.me),
};

export function useMe(): UseQueryResult<Me> {
  return useQuery(meQuery);
}

/** Every other read waits for a token and the memberships, so these can travel before anything is drawn. */
export async function readMeAhead(): Promise<void> {
  await restoreSession();
  if (useSession.getState().status === 'signedIn') await queryClient.query(meQuery).catch(noop);
}
