import { dateIn, timeIn } from '@resident/domain/core/calendar';
import type { ChosenUnit, PostDetail, Reach } from '@resident/domain/features/updates/contract';
import type { Audience, PostCategory } from '@resident/domain/features/updates/rules';

/** What the composer holds. Turning a switch off keeps what was entered under it. */
export interface Draft {
  category: PostCategory;
  title: string;
  body: string;
  attachmentKeys: string[];
  /** There is no default: the manager says who it is for. */
  audience: Audience | null;
  floors: number[];
  /** Under the name by which the server reports a fault in them. */
  unitIds: ChosenUnit[];
  otherBuildingIds: string[];
  hasWindow: boolean;
  startsAt: string;
  endsAt: string;
  pinned: boolean;
  pinnedUntil: string;
  urgent: boolean;
  sendLater: boolean;
  publishAt: string;
  tellAgain: boolean;
}

export const blankDraft: Draft = {
  category: 'notice',
  title: '',
  body: '',
  attachmentKeys: [],
  audience: null,
  floors: [],
  unitIds: [],
  otherBuildingIds: [],
  hasWindow: false,
  startsAt: '',
  endsAt: '',
  pinned: false,
  pinnedUntil: '',
  urgent: false,
  sendLater: false,
  publishAt: '',
  tellAgain: false,
};

export function draftOf(post: PostDetail, timezone: string): Draft {
  const { category, title, body, audience, floors, pinned, urgent } = post;
  const onClock = (moment: string | null): string =>
    moment === null ? '' : `${dateIn(timezone, new Date(moment))}T${timeIn(timezone, new Date(moment))}`;
  return {
    ...blankDraft,
    ...{ category, title, body, audience, floors, pinned, urgent },
    attachmentKeys: post.attachments.map(({ key }) => key),
    unitIds: post.units,
    hasWindow: post.startsAt !== null,
    startsAt: onClock(post.startsAt),
    endsAt: onClock(post.endsAt),
    // A pin that ends with the window moves with it.
    pinnedUntil: post.pinnedUntil === post.endsAt ? '' : onClock(post.pinnedUntil),
    sendLater: post.status === 'scheduled',
    publishAt: onClock(post.publishAt),
  };
}

// A switch that is on needs its time: an empty "Send later" must not send now.
const needed = (isOn: boolean, moment: string): string | null => (isOn ? moment || 'T' : null);

/** Only what the form shows is sent. A post that is already out keeps its audience. */
export function bodyOf(draft: Draft, isOut: boolean): object {
  const { audience } = draft;
  return {
    ...draft,
    audience: isOut ? undefined : audience,
    floors: audience === 'floors' ? draft.floors : [],
    unitIds: audience === 'units' ? draft.unitIds.map(({ id }) => id) : [],
    otherBuildingIds: audience === 'building' ? draft.otherBuildingIds : [],
    startsAt: needed(draft.hasWindow, draft.startsAt),
    endsAt: needed(draft.hasWindow, draft.endsAt),
    publishAt: needed(draft.sendLater && !isOut, draft.publishAt),
    pinnedUntil: draft.pinned ? draft.pinnedUntil : null,
  };
}

export function homesReached(draft: Draft, { floors, otherBuildings }: Reach): number {
  if (draft.audience === 'units') return draft.unitIds.filter(({ occupied }) => occupied).length;
  const counted =
    draft.audience === 'floors'
      ? floors.filter(({ floor }) => draft.floors.includes(floor))
      : [...floors, ...otherBuildings.filter(({ id }) => draft.otherBuildingIds.includes(id))];
  return counted.reduce((sum, { homes }) => sum + homes, 0);
}
