/** In the same tab, because browsers block a new one that opens after a wait. */
export function leaveFor(url: string): Promise<void> {
  location.assign(url);
  return Promise.resolve();
}
