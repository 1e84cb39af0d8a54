/** For codes that people read aloud and type: no 0, O, 1, I or L. */
export const codeAlphabet = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** A code as it was typed or pasted, in any case and with any spaces or dashes. */
export function normaliseCode(typed: string): string {
  return typed.replace(/[\s\-–—]/g, '').toUpperCase();
}

/** How many tries one subject gets in a window. */
export interface AttemptLimit {
  name: string;
  most: number;
  windowMs: number;
}
