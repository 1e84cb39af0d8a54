import { type ClientFrame, closeCodes, livePath, type ServerFrame } from '@resident/domain/core/live';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { serverUrl } from '../platform/server';
import { queryClient, refetch } from './cache';
import { tokenAfter } from './session';

const pingEveryMs = 25_000;
const longestWaitMs = 15_000;

let followed: string | undefined;
let sendWhenReady: ((frame: ClientFrame) => void) | undefined;

function receive(frame: ServerFrame): void {
  if (frame.type === 'hint') void refetch([frame.topic]);
  if (frame.type === 'refused') void refetch(['me']);
  // Whatever happened before we were listening has to be fetched.
  if (frame.type === 'joined' || (frame.type === 'ready' && !followed)) {
    void queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.topics !== undefined });
  }
}

/** Keeps the socket open, reconnecting as needed, until the returned function is called. */
export function connectLive(): () => void {
  let failures = 0;
  let refusedToken: string | undefined;
  let hangUp = (): void => undefined;

  function reopen(afterMs: number): void {
    hangUp();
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

    socket.onopen = () => send({ type: 'auth', token });
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(String(data)) as ServerFrame;
      heard = true;
      if (frame.type === 'ready') {
        failures = 0;
        sendWhenReady = send;
        if (followed) send({ type: 'join', membershipId: followed });
      }
      receive(frame);
    };
    socket.onclose = ({ code }) => {
      if (code === closeCodes.signedOut) refusedToken = token;
      backOff();
    };
    hangUp = () => {
      clearInterval(heartbeat);
      sendWhenReady = undefined;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  }

  reopen(0);
  const unsubscribe = onlineManager.subscribe((online) => {
    if (online) reopen(0);
    else hangUp();
  });
  return () => {
    unsubscribe();
    hangUp();
  };
}

/** Hears this membership's hints while the component is mounted. */
export function useLiveMembership(membershipId: string | undefined): void {
  useEffect(() => {
    if (!membershipId) return;
    followed = membershipId;
    sendWhenReady?.({ type: 'join', membershipId });
    return () => {
      followed = undefined;
      sendWhenReady?.({ type: 'leave', membershipId });
    };
  }, [membershipId]);
}
