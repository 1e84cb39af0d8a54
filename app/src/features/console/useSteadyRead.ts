import type { Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '../../core/api';
import type { Given } from '../../core/http';
import { useScoped } from '../../core/reads';

/** A read whose last answer stays on screen while the next one loads. */
export function useSteadyRead<E extends Endpoint>(
  endpoint: E,
  asked: Given<E>,
  enabled = true,
): UseQueryResult<OutputOf<E>> {
  const { given, ...identity } = useScoped(endpoint, asked);
  return useQuery({
    ...identity,
    enabled,
    placeholderData: keepPreviousData,
    queryFn: () => call(endpoint, given),
  });
}
