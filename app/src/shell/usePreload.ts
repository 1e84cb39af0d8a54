import { useEffect } from 'react';
import type { ScreenEntry } from '../core/sections';
import { whenQuiet } from './when-quiet';

/** Fetches the code of screens that may be opened next, one at a time. */
export function usePreload(screens: ScreenEntry[]): void {
  useEffect(() => {
    let wanted = true;
    async function preloadEach(): Promise<void> {
      for (const { preload } of screens) if (wanted) await preload?.();
    }
    // Opening the screen tries again, and reports a failure.
    const cancel = whenQuiet(() => void preloadEach().catch(() => undefined));
    return () => {
      wanted = false;
      cancel();
    };
  }, [screens]);
}
