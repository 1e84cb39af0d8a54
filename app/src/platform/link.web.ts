/** A real anchor, so that it can be copied and reached by keyboard. */
export function linkProps(href: string): object {
  return { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
}
