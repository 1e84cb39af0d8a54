export const searchKeys: string | undefined = /Mac|iPad|iPhone/.test(navigator.userAgent) ? '⌘K' : 'Ctrl K';

/** An open sheet keeps the keys, since it may hold a form. */
export function onSearchKeys(open: () => void): () => void {
  function listen(event: KeyboardEvent): void {
    const pressed =
      (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey && event.key.toLowerCase() === 'k';
    if (!pressed || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    open();
  }
  // Text inputs stop their keys from bubbling.
  window.addEventListener('keydown', listen, { capture: true });
  return () => window.removeEventListener('keydown', listen, { capture: true });
}
