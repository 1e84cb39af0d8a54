import { MINUTE } from '@resident/domain/core/calendar';
import { useEffect } from 'react';

/** For what changes with no hint to say so: days turn, bookings end and packages go stale. */
export function useRefetchWithClock(refetch: () => unknown, minutes: number): void {
  useEffect(() => {
    const timer = setInterval(refetch, minutes * MINUTE);
    return () => clearInterval(timer);
  }, [refetch, minutes]);
}
