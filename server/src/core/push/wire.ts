import { DAY } from '@resident/domain/core/calendar';
import type { PushPayload } from '@resident/domain/core/push';

export const answerWithinMs = 10_000;
/** How long a push service holds a push for a device that is off. */
export const heldForSeconds = (3 * DAY) / 1000;

function cut(text: string, most: number): string {
  const letters = Array.from(text);
  return letters.length <= most ? text : `${letters.slice(0, most).join('')}…`;
}

/** The message as JSON, with its words cut until it fits. A tap shows the whole text. */
export function fitted(
  payload: PushPayload,
  mostBytes: number,
  shape: (payload: PushPayload) => object,
): string {
  for (let most = 400; ; most = Math.floor(most / 2)) {
    const text = JSON.stringify(
      shape({ ...payload, title: cut(payload.title, most), body: cut(payload.body, most) }),
    );
    if (most === 0 || Buffer.byteLength(text) <= mostBytes) return text;
  }
}

/** The wait that an answer asks for, in seconds or as a date, or 0. */
export function retryAfterMs({ headers }: Response, now: Date): number {
  const asked = headers.get('retry-after') ?? '';
  return /^\d+$/.test(asked) ? Number(asked) * 1000 : Math.max(0, Date.parse(asked) - +now) || 0;
}
