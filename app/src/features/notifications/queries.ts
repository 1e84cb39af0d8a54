import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { useRead } from '../../core/reads';

export function useUnreadCount(): number {
  return useRead(notificationsApi.unread).data?.count ?? 0;
}
