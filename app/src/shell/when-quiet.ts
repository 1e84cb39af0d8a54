import { queryClient } from '../core/cache';

const lookEveryMs = 150;

/** Runs `work` once no data is being waited for, unless the returned function is called first. */
export function whenQuiet(work: () => void): () => void {
  const timer = setInterval(() => {
    if (queryClient.isFetching() > 0) return;
    clearInterval(timer);
    work();
  }, lookEveryMs);
  return () => clearInterval(timer);
}
