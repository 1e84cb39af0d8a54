import { expect, type Page } from '@playwright/test';

/** Runs in the page. Words of up to `shortWord` letters must stay in one piece. */
function layoutFaults(shortWord: number): string[] {
  const slack = 2;
  const leastRoomToRead = 96;
  const scrolls = (overflow: string): boolean => overflow === 'auto' || overflow === 'scroll';
  const shown = (element: Element): boolean => element.checkVisibility({ visibilityProperty: true });

  /** Follows a box out through its ancestors, to the first that hides it or that it sticks out of. */
  function obstacle(start: DOMRect, inside: Element | null): string | undefined {
    let { left, right, top, bottom } = start;
    let floats = false;
    for (let element = inside; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'contents' || style.display === 'inline') continue;
      const box = element.getBoundingClientRect();
      // A preview that ends in an ellipsis has its whole text one press away.
      if (style.textOverflow === 'ellipsis') ({ left, right, top, bottom } = box);
      const bounds = !floats || style.overflow !== 'visible';
      if (left < box.left - slack || right > box.right + slack) {
        if (scrolls(style.overflowX) && element.closest('[role=radiogroup]')) ({ left, right } = box);
        else if (bounds) return 'sticks out sideways';
      }
      if (top < box.top - 2 * slack || bottom > box.bottom + 2 * slack) {
        if (scrolls(style.overflowY) && box.height < leastRoomToRead) return 'has no room to scroll';
        if (scrolls(style.overflowY)) ({ top, bottom } = box);
        else if (bounds) return 'is cut off below';
      }
      floats ||=
        style.position === 'absolute' ||
        style.marginInlineStart.startsWith('-') ||
        style.marginInlineEnd.startsWith('-');
    }
    return undefined;
  }

  /** Word by word, since a space at the end of a line may hang outside it. */
  function textFault(node: Text, parent: Element): string | undefined {
    const range = new Range();
    const boxes = [...node.data.matchAll(/\p{L}+|\p{Sc}?\d[\d.,]*\d|\S/gu)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()]
        .filter(({ width }) => width > 0)
        .map((box, line) => ({ word, box, line }));
    });
    const [left, top] = [
      Math.min(...boxes.map(({ box }) => box.left)),
      Math.min(...boxes.map(({ box }) => box.top)),
    ];
    const [right, bottom] = [
      Math.max(...boxes.map(({ box }) => box.right)),
      Math.max(...boxes.map(({ box }) => box.bottom)),
    ];
    // An address has no good place to break, and an ellipsis may fall anywhere.
    const mayBreak = /@|\w\/\w/.test(node.data) || getComputedStyle(parent).textOverflow === 'ellipsis';
    const broken = !mayBreak && boxes.find(({ word, line }) => line > 0 && word.length <= shortWord);
    return broken
      ? `breaks inside “${broken.word}”`
      : obstacle(new DOMRect(left, top, right - left, bottom - top), parent);
  }

  const faults = new Map<string, string>();
  const note = (fault: string | undefined, words: string): void => {
    if (fault) faults.set(fault + words.replace(/\d/g, '').slice(0, 8), `${words.slice(0, 40)}: ${fault}`);
  };
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const { parentElement: parent, data } = node;
    if (!parent || !shown(parent) || data.trim() === '' || parent.matches('textarea')) continue;
    note(textFault(node, parent), data);
  }
  for (const element of [
    ...document.body.querySelectorAll<HTMLElement>('div, span, a, button, input, textarea'),
  ].filter(shown)) {
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches('button, input, textarea') && getComputedStyle(element).position !== 'absolute')
      note(obstacle(element.getBoundingClientRect(), element), name);
    const invitesPress = getComputedStyle(element).cursor === 'pointer';
    if (
      invitesPress &&
      !element.closest('a[href], button:not([tabindex="-1"]), [tabindex="0"], [aria-disabled=true]')
    )
      note('is out of reach of the keyboard', name);
  }
  return [...faults.values()];
}

/** Nothing is clipped, squeezed, reached by scrolling sideways (a strip of filters aside) or only by a pointer. */
export async function checkLayout(page: Page, screen: string, shortWord: number): Promise<void> {
  expect.soft(await page.evaluate(layoutFaults, shortWord), screen).toEqual([]);
}
