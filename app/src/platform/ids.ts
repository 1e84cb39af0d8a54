/** Unique among one person's requests, but not secret: Hermes has no `crypto`. */
export function randomId(): string {
  const part = (): string => Math.random().toString(36).slice(2);
  return `${Date.now().toString(36)}-${part()}-${part()}`;
}
