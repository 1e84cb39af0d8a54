import { type NewParcel, packagesApi } from '@resident/domain/features/packages/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '../../../core/api';
import { queryClient, refetch } from '../../../core/cache';
import { asApiError } from '../../../core/http';
import { useMembership } from '../../../core/membership';
import { randomId } from '../../../platform/ids';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';

export interface RoundEntry {
  /** Also its Idempotency-Key, so that trying again cannot log it twice. */
  key: string;
  unitLabel: string;
  body: NewParcel;
  /** Set once it is logged. */
  packageId?: string;
  error?: string;
}

export interface Round {
  /** Latest first. */
  entries: RoundEntry[];
  add: (unitLabel: string, body: NewParcel) => void;
  retry: (entry: RoundEntry) => void;
  discard: (entry: RoundEntry) => void;
}

/**
 * One courier's packages. Each is sent in the background, so that the desk never waits to type the next.
 * They live in the query cache: one that is unsent outlasts the screen, and signing out clears them.
 */
export function useRound(): Round {
  const membershipId = useMembership().id;
  const queryKey = ['package-round', membershipId];
  const { data: held } = useQuery<RoundEntry[]>({ queryKey, queryFn: skipToken, initialData: [] });
  const [earlier] = useState(() => held?.filter(({ packageId }) => packageId).map(({ key }) => key) ?? []);

  function edit(change: (entries: RoundEntry[]) => RoundEntry[]): void {
    queryClient.setQueryData<RoundEntry[]>(queryKey, (entries) => entries && change(entries));
  }

  async function send(entry: RoundEntry): Promise<void> {
    const { key, body, unitLabel } = entry;
    const show = (outcome: Partial<RoundEntry>): void =>
      edit((entries) => entries.map((each) => (each.key === key ? { ...each, ...outcome } : each)));
    show({ error: undefined });
    try {
      const { id } = await call(packagesApi.log, { params: { membershipId }, body, idempotencyKey: key });
      show({ packageId: id });
      void refetch(packagesApi.log.topics);
    } catch (thrown) {
      const error = t('packages.log.failed', { unit: unitLabel, message: asApiError(thrown).message });
      show({ error });
      toast(error);
    }
  }

  return {
    entries: held?.filter(({ key }) => !earlier.includes(key)) ?? [],
    add(unitLabel, body) {
      const entry = { key: randomId(), unitLabel, body };
      edit((entries) => [entry, ...entries.filter(({ key }) => !earlier.includes(key))]);
      void send(entry);
    },
    retry: (entry) => void send(entry),
    discard: ({ key }) => edit((entries) => entries.filter((each) => each.key !== key)),
  };
}
