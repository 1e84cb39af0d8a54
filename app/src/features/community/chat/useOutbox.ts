import { communityApi } from '@resident/domain/features/community/contract';
import type { Message } from '@resident/domain/features/community/shapes';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { call } from '../../../core/api';
import { queryClient, refetch } from '../../../core/cache';
import { asApiError } from '../../../core/http';
import { useMembership } from '../../../core/membership';
import { randomId } from '../../../platform/ids';

export interface Unsent {
  /** Also the idempotency key, so that a retry never doubles the message. */
  clientKey: string;
  body: string;
  /** Absent while it is on its way. */
  problem?: string;
}

export interface Outbox {
  unsent: Unsent[];
  send: (body: string) => void;
  retry: (unsent: Unsent) => void;
  discard: (unsent: Unsent) => void;
}

// Messages leave one at a time, so they arrive in the order in which they were written.
let lastSending = Promise.resolve();

/** Messages that the server has yet to confirm. They live in the query cache, which outlasts a screen but not a sign-out. */
export function useOutbox(
  conversationId: string,
  confirmed: Message[],
  onSent: (message: Message) => void,
): Outbox {
  const membershipId = useMembership().id;
  const queryKey = ['outbox', membershipId, conversationId];
  const { data: held = [] } = useQuery<Unsent[]>({ queryKey, queryFn: skipToken });

  const change = (edit: (before: Unsent[]) => Unsent[]): void =>
    void queryClient.setQueryData<Unsent[]>(queryKey, (before = []) => edit(before));
  const discard = ({ clientKey }: Unsent): void =>
    change((all) => all.filter((each) => each.clientKey !== clientKey));

  function post({ clientKey, body }: Unsent): void {
    change((all) => [...all.filter((each) => each.clientKey !== clientKey), { clientKey, body }]);
    lastSending = lastSending
      .then(() =>
        call(communityApi.send, {
          params: { membershipId, conversationId },
          body: { body, clientKey },
          idempotencyKey: clientKey,
        }),
      )
      .then(onSent, (thrown: unknown) => {
        const { message: problem, refused, status } = asApiError(thrown);
        if (status === 401) return;
        change((all) => all.map((each) => (each.clientKey === clientKey ? { ...each, problem } : each)));
        if (refused) void refetch(['messages', 'moderation']);
      });
  }

  // The socket or a poll can bring a message before its answer comes, or when that was lost.
  const arrived = held.find(({ clientKey }) => confirmed.some((each) => each.clientKey === clientKey));
  const forget = useEffectEvent(discard);
  useEffect(() => {
    if (arrived) forget(arrived);
  }, [arrived]);

  return {
    unsent: held.filter(({ clientKey }) => !confirmed.some((each) => each.clientKey === clientKey)),
    send: (body) => post({ clientKey: randomId(), body }),
    retry: post,
    discard,
  };
}
