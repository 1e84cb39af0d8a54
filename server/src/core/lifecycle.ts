import type { Expression } from 'kysely';
import type { Db } from './database/database';
import type { Work } from './work';

interface Changes {
  /** The household's stay has ended, or was called off before it began. It comes again if the date is corrected. */
  movedOut: { buildingId: string; tenancyId: string; lastDay: string };
  /** The household goes on living here until this day or, with none, for good. */
  lastDayChanged: { buildingId: string; tenancyId: string; lastDay: string | null };
  /** A move-out that had happened was taken back. */
  movedBackIn: { buildingId: string; tenancyId: string };
  /** The same people have started this tenancy in another unit. Their old one has a move-out of its own. */
  transferred: { buildingId: string; tenancyId: string; fromTenancyId: string };
  /** One person has left a household that goes on. */
  memberRemoved: { buildingId: string; tenancyId: string; membershipId: string };
  /** The user's row stays, emptied, so that the operator's records can still point to it. */
  accountDeleted: { userId: string };
}

/** How a feature follows changes in who lives where. Each runs in the transaction of the change. */
export type Reactions = { [Name in keyof Changes]?: (work: Work, change: Changes[Name]) => Promise<void> };

/** A feature's part of the download of one's own data, as JSON by heading. */
export type PersonalData = (db: Db, userId: Expression<string>) => Record<string, Expression<unknown>>;

export async function tellFeatures<Name extends keyof Changes>(
  work: Work,
  name: Name,
  change: Changes[Name],
): Promise<void> {
  for (const { on } of work.services.features) await on?.[name]?.(work, change);
}
