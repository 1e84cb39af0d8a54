import {
  type ClientFrame,
  closeCodes,
  livePath,
  type ServerFrame,
  type Topic,
} from '@resident/domain/core/live';
import { focusManager, onlineManager, type QueryFilters } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { serverUrl } from '../platform/server';
import { queryClient, refetch } from './cache';
import { follow, isFollowing, joinThrough, tellFollowers } from './rooms';
import { tokenAfter } from './session';

const pingEveryMs = 25_000;
const answerWithinMs = 2000;
const longestWaitMs = 15_000;

/** Whether the socket has been lost. It is not while it first connects. */
export const useLive = create(() => ({ reconnecting: false }));

/** A first load is not restarted, nor a closed screen's. Either may predate the change, so it is marked again. */
export async function catchUp(filters: QueryFilters): Promise<void> {
  const loading = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  await queryClient.invalidateQueries(filters);
  if (loading.length === 0) return;
  await Promise.allSettled(loading.flatMap(({ promise }) => promise ?? []));
  await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

/** When the session's reads began. Once a socket is lost, no quiet is long enough: reads may have failed too. */
let readingSince = -Infinity;

function catchUpOnAll(quietMs: number): void {
  if (quietMs > Date.now() - readingSince) return;
  void catchUp({ predicate: ({ meta }) => meta?.topics !== undefined });
}

/** The topics being refetched, and whether each was hinted again meanwhile. */
const refetching = new Map<Topic, boolean>();

/** A burst of hints costs two refetches, not one each. */
async function takeHint(topic: Topic): Promise<void> {
  const busy = refetching.has(topic);
  refetching.set(topic, busy);
  if (busy) return;
  await catchUp({ predicate: ({ meta }) => meta?.topics?.includes(topic) ?? false });
  const again = refetching.get(topic);
  refetching.delete(topic);
  if (again) await takeHint(topic);
}

function takeHintWithin(topic: Topic, withinMs: number | undefined): void {
  if (withinMs === undefined) void takeHint(topic);
  else setTimeout(() => void takeHint(topic), Math.random() * withinMs);
}

/** Keeps the socket open, reconnecting as needed, until the returned function is called. */
export function connectLive(): () => void {
  readingSince = Date.now();
  let failures = 0;
  let refusedToken: string | undefined;
  let hangUp = (): void => undefined;
  /** A phone that was put away may have lost the socket without being told. */
  let checkOnReturn = (): void => undefined;

  function reopen(afterMs: number): void {
    hangUp();
    checkOnReturn = () => reopen(0);
    let current = true;
    const timer = setTimeout(() => {
      tokenAfter(refusedToken).then(
        (token) => current && open(token),
        () => current && backOff(),
      );
    }, afterMs);
    hangUp = () => {
      current = false;
      clearTimeout(timer);
    };
  }

  // Spread out, so that a restarted server is not met by every phone at once.
  function backOff(): void {
    readingSince = -Infinity;
    useLive.setState({ reconnecting: true });
    reopen(Math.min(longestWaitMs, 500 * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function open(token: string): void {
    const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + livePath);
    const send = (frame: ClientFrame): void => {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
    };
    let heard = false;
    const heartbeat = setInterval(() => {
      if (heard) send({ type: 'ping' });
      else backOff();
      heard = false;
    }, pingEveryMs);

    let deadline: ReturnType<typeof setTimeout> | undefined;
    checkOnReturn = () => {
      send({ type: 'ping' });
      clearTimeout(deadline);
      deadline = setTimeout(() => reopen(0), answerWithinMs);
    };

    socket.onopen = () => send({ type: 'auth', token });
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      heard = true;
      clearTimeout(deadline);
      if (frame.type === 'ready') {
        failures = 0;
        useLive.setState({ reconnecting: false });
        joinThrough(send);
        if (!isFollowing()) catchUpOnAll(frame.quietMs);
      }
      if (frame.type === 'hint') takeHintWithin(frame.topic, frame.withinMs);
      else tellFollowers(frame);
    };
    socket.onclose = ({ code }) => {
      if (code === closeCodes.signedOut) refusedToken = token;
      if (code === closeCodes.accessEnded) void refetch(['me']);
      backOff();
    };
    hangUp = () => {
      readingSince = -Infinity;
      clearInterval(heartbeat);
      clearTimeout(deadline);
      joinThrough(undefined);
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }

  reopen(0);
  const unsubscribe = onlineManager.subscribe((online) => {
    useLive.setState({ reconnecting: true });
    if (online) reopen(0);
    else hangUp();
  });
  const unwatchFocus = focusManager.subscribe((focused) => {
    if (focused && onlineManager.isOnline()) checkOnReturn();
  });
  return () => {
    unwatchFocus();
    unsubscribe();
    hangUp();
    useLive.setState({ reconnecting: false });
  };
}

/** Hears this membership's hints while the component is mounted. */
export function useLiveMembership(membershipId: string | undefined): void {
  useEffect(() => {
    if (!membershipId) return;
    return follow({ membershipId, onJoined: catchUpOnAll, onRefused: () => void refetch(['me']) });
  }, [membershipId]);
}
