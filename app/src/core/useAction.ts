import type { Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import { use, useRef, useState } from 'react';
import { randomId } from '../platform/ids';
import { call } from './api';
import { refetch } from './cache';
import { type ApiError, asApiError, type Given } from './http';
import { MembershipContext } from './membership';

export interface Action<E extends Endpoint> {
  run: (given?: Given<E>) => Promise<OutputOf<E>>;
  busy: boolean;
  error: ApiError | undefined;
}

/** A write as the current membership. It resolves once the screens that it changes have refetched. */
export function useAction<E extends Endpoint>(endpoint: E): Action<E> {
  const membershipId = use(MembershipContext)?.id;
  const [state, setState] = useState<{ busy: boolean; error?: ApiError }>({ busy: false });
  // The same input keeps its key until it succeeds, so a retry after a lost reply happens once.
  const unconfirmed = useRef<{ input: string; key: string }>(undefined);

  async function run(asked: Given<E> = {}): Promise<OutputOf<E>> {
    const given = { ...asked, params: { membershipId, ...asked.params } } as Given<E>;
    const input = JSON.stringify(given);
    if (unconfirmed.current?.input !== input) unconfirmed.current = { input, key: randomId() };
    setState({ busy: true });
    try {
      const answer = await call(endpoint, { ...given, idempotencyKey: unconfirmed.current.key });
      unconfirmed.current = undefined;
      await refetch(endpoint.topics ?? []);
      setState({ busy: false });
      return answer;
    } catch (thrown) {
      const error = asApiError(thrown);
      // A refusal often means that the screen was out of date.
      if (error.refused) void refetch(endpoint.topics ?? []);
      setState({ busy: false, error });
      throw error;
    }
  }

  return { run, busy: state.busy, error: state.error };
}
