import { communityApi } from '@resident/domain/features/community/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { call } from '../../../core/api';
import { useMembership } from '../../../core/membership';
import { useOnline } from '../../../core/online';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Tells the server how far the reader has seen, which clears the unread count and spares them a notification. */
export function useReadMarker(conversationId: string, seen: number | undefined): void {
  const membershipId = useMembership().id;
  const inForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const online = useOnline();
  const told = useRef(0);

  useEffect(() => {
    if (seen === undefined || seen <= told.current || !inForeground || !online) return;
    told.current = seen;
    call(communityApi.markRead, { params: { membershipId, conversationId }, body: { position: seen } }).catch(
      () => {
        told.current = 0;
      },
    );
  }, [seen, inForeground, online, membershipId, conversationId]);
}
