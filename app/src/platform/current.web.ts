/** ARIA does not let a button be "selected". */
export function markCurrent(current: boolean | undefined): Record<string, boolean | undefined> {
  return { 'aria-current': current };
}
