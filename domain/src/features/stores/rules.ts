import { Refusal } from '../../core/refusal';

/** What the operator must publish. Each is served at `/{name}`. */
export const pageNames = ['privacy', 'terms', 'contact'] as const;
export type PageName = (typeof pageNames)[number];

export const longestPage = 50_000;

/** Links that begin with these open the phone app. Android's manifest lists the same. */
export const appLinkPrefixes = ['/m/', '/join'];

/** The stores' reviewers sign in as this. No mail can reach `.invalid`, so it is never a real person's. */
export const reviewerEmail = 'reviewer@sample.invalid';

/** Its code is shared with strangers, so the reviewer's account may never gain access or change hands. */
export function refuseReviewer(email: string, field: string): void {
  if (email === reviewerEmail) throw new Refusal(403, 'stores.errors.reviewer_confined', { field });
}
