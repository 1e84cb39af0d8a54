/** Props that tell a screen reader which button of a list or menu is the one being shown. */
export function markCurrent(current: boolean | undefined): Record<string, boolean | undefined> {
  return { 'aria-selected': current };
}
