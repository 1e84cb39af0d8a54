import { useEffect } from 'react';
import { queryClient } from '../core/cache';
import type { ScreenEntry } from '../core/sections';

const lookEveryMs = 300;

/** Fetches the code of screens that may be opened next, one at a time, once no data is being waited for. */
export function usePreload(screens: ScreenEntry[]): void {
  useEffect(() => {
    let wanted = true;
    async function preloadEach(): Promise<void> {
      for (const { preload } of screens) if (wanted) await preload?.();
    }
    const timer = setInterval(() => {
      if (queryClient.isFetching() > 0) return;
      clearInterval(timer);
      // Opening the screen tries again, and reports a failure.
      preloadEach().catch(() => undefined);
    }, lookEveryMs);
    return () => {
      wanted = false;
      clearInterval(timer);
    };
  }, [screens]);
}
