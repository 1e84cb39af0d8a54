import { dateIn, MINUTE } from '@resident/domain/core/calendar';
import type { Message } from '@resident/domain/features/community/shapes';
import type { Unsent } from './useOutbox';

export interface Placed {
  message: Message;
  startsDay: boolean;
  /** A run is what one person wrote within a few minutes. It shows one name and one time. */
  startsRun: boolean;
  endsRun: boolean;
}

export type Entry = { key: string } & (Placed | { unsent: Unsent });

const longestPause = 5 * MINUTE;

/** The rows of a transcript, newest first. */
export function entriesOf(messages: Message[], unsent: Unsent[], timezone: string): Entry[] {
  const dayOf = ({ createdAt }: Message): string => dateIn(timezone, new Date(createdAt));
  const sameRun = (earlier: Message | undefined, later: Message | undefined): boolean =>
    earlier !== undefined &&
    later?.authorId === earlier.authorId &&
    dayOf(earlier) === dayOf(later) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) < longestPause;

  const placed = messages.map((message, index): Entry => {
    const before = messages[index + 1];
    return {
      key: message.id,
      message,
      startsDay: !before || dayOf(before) !== dayOf(message),
      startsRun: !sameRun(before, message),
      endsRun: !sameRun(message, messages[index - 1]),
    };
  });
  return [...unsent.map((each) => ({ key: each.clientKey, unsent: each })).reverse(), ...placed];
}
