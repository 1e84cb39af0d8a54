import type { Arguments, Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import type { Page } from '@resident/domain/core/page';
import { accountsApi, type Me } from '@resident/domain/features/accounts/contract';
import {
  keepPreviousData,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { savesStaffData } from '../platform/storage';
import { call } from './api';
import { meKey, scopeOf } from './cache';
import type { Given } from './http';
import { MembershipContext } from './membership';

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

/** A read as the current membership. It refetches when one of its endpoint's topics changes. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  asked: Given<E> = {},
  options: Options = {},
): UseQueryResult<OutputOf<E>> {
  const { given, ...identity } = useScoped(endpoint, asked);
  return useQuery({ ...identity, ...options, queryFn: () => call(endpoint, given) });
}

/** The same for a paged list, as one array of the items loaded so far. */
export function useList<E extends Endpoint>(
  endpoint: E,
  asked: Given<E> = {},
  options: Options = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  const { given, queryKey, meta } = useScoped(endpoint, asked);
  return useInfiniteQuery({
    ...options,
    meta,
    queryKey: [...queryKey, 'pages'],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...given, query: { ...(given as Arguments).query, cursor } } as Given<E>) as Promise<
        Page<ItemOf<E>>
      >,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: (previous, last) =>
      last?.meta?.scope === meta.scope ? keepPreviousData(previous) : undefined,
  });
}

export function useMe(): UseQueryResult<Me> {
  return useQuery({
    queryKey: meKey,
    meta: { topics: accountsApi.me.topics },
    queryFn: () => call(accountsApi.me),
  });
}
