import { NavigationContainerRefContext } from '@react-navigation/native';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { use, useEffect } from 'react';
import { AppState } from 'react-native';
import { call } from '../../core/api';
import { useMembership } from '../../core/membership';
import { useRead } from '../../core/reads';

/** Marks an item's notifications read while it is on the screen, however it was opened. */
export function ReadMarker(): null {
  const membershipId = useMembership().id;
  const subjectIds = useRead(notificationsApi.unread).data?.subjectIds;
  const root = use(NavigationContainerRefContext);

  useEffect(() => {
    const unread = new Set(subjectIds);
    function markShown(): void {
      if (AppState.currentState === 'background') return;
      for (const [name, subjectId] of Object.entries<unknown>({ ...root?.getCurrentRoute()?.params })) {
        if (name === 'membershipId' || typeof subjectId !== 'string' || !unread.delete(subjectId)) continue;
        // After a failure it stays unread, and the next visit tries again.
        call(notificationsApi.markRead, { params: { membershipId }, body: { subjectId } }).catch(() =>
          unread.add(subjectId),
        );
      }
    }
    markShown();
    return root?.addListener('state', markShown);
  }, [subjectIds, membershipId, root]);
  return null;
}
