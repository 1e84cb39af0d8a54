import { MINUTE } from '../../core/calendar';
import type { AttemptLimit } from '../../core/codes';

export const conversationKinds = ['thread', 'dm', 'office'] as const;
export type ConversationKind = (typeof conversationKinds)[number];

export const threadTopics = ['question', 'feedback', 'neighbourhood', 'for_sale', 'general'] as const;
export type ThreadTopic = (typeof threadTopics)[number];

/** `held` by the word list, `hidden` by reports, `removed` by a manager, `deleted` by its author. */
export const messageStates = ['visible', 'held', 'hidden', 'removed', 'deleted'] as const;
export type MessageState = (typeof messageStates)[number];

export const reviewSubjects = ['thread', 'message', 'dm', 'person'] as const;
export type ReviewSubject = (typeof reviewSubjects)[number];

export const longestMessage = 2000;
export const reportsThatHide = 3;
/** How much of a reported direct conversation the managers are shown. */
export const reportedDmMessages = 5;
export const mostUnreadCounted = 99;
export const postingLimit: AttemptLimit = { name: 'post', most: 30, windowMs: MINUTE };

export function roomOf({ kind, id }: { kind: ConversationKind; id: string }): string {
  return `${kind}.${id}`;
}

export interface PostingFacts {
  kind: ConversationKind;
  /** The thread is on the board, or the other person still lives here. */
  open: boolean;
  /** The writer has blocked the other person. */
  blocking: boolean;
  rulesAccepted: boolean;
  suspendedUntil: string | null;
}
export type PostingBar = 'closed' | 'blocking' | 'suspended' | 'rules_not_accepted';

/** What stops someone from writing, if anything. Neither rules nor a suspension come between them and the office. */
export function postingBar(facts: PostingFacts, now: Date): PostingBar | null {
  if (!facts.open) return 'closed';
  if (facts.kind === 'office') return null;
  if (facts.blocking) return 'blocking';
  if (facts.suspendedUntil !== null && new Date(facts.suspendedUntil) > now) return 'suspended';
  return facts.rulesAccepted ? null : 'rules_not_accepted';
}

/** Without case, accents and invisible characters. */
export function plainText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '');
}

// Emoji, other symbols and the scripts that are written without spaces: each character counts as a word.
const standsAlone =
  /[\p{S}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/gu;

function asWords(text: string): string {
  return ` ${plainText(text)
    .replace(standsAlone, ' $& ')
    .replace(/[\s\p{P}\p{Sm}]+/gu, ' ')
    .trim()} `;
}

/** The first listed word or phrase that the text holds whole, whatever its case, accents and punctuation. */
export function listedWordIn(text: string, listed: readonly string[]): string | undefined {
  const words = asWords(text);
  return listed
    .map((entry) => ({ entry, sought: asWords(entry) }))
    .find(({ sought }) => sought.trim() !== '' && words.includes(sought))?.entry;
}

interface Versioned {
  id: string;
  position: number;
  revision: number;
}

/** Newest first, each message once in its latest revision, however often and in whatever order they came. */
export function mergeMessages<Item extends Versioned>(heard: readonly Item[]): Item[] {
  const latest = new Map<string, Item>();
  for (const item of heard)
    if ((latest.get(item.id)?.revision ?? -1) < item.revision) latest.set(item.id, item);
  return [...latest.values()].sort((a, b) => b.position - a.position);
}
