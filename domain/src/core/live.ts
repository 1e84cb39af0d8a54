import * as z from 'zod';
import { id } from './fields';

export const livePath = '/api/v1/live';

/** A kind of data that can go stale. A hint names one, and screens that show it refetch. */
export type Topic =
  | 'me'
  | 'buildings'
  | 'failures'
  | 'pages'
  | 'units'
  | 'documents'
  | 'requests'
  | 'notifications'
  | 'posts'
  | 'postReads'
  | 'moveIn'
  | 'packages'
  | 'amenities'
  | 'bookings'
  | 'charges'
  | 'imports'
  | 'threads'
  | 'conversations'
  | 'messages'
  | 'moderation'
  | 'office';

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  // Without a room: the hints meant for this membership.
  z.object({ type: z.literal('join'), membershipId: id, room: z.string().max(80).optional() }),
  z.object({ type: z.literal('leave'), membershipId: id, room: z.string().max(80).optional() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export type ServerFrame =
  | { type: 'pong' }
  /** Listening any time in the last `quietMs`, this socket would have heard nothing. */
  | { type: 'ready'; quietMs: number }
  | { type: 'joined'; membershipId: string; room?: string; quietMs: number }
  | { type: 'refused'; membershipId: string; room?: string }
  /** With `withinMs`, many got this hint: refetch at a random moment in that time. */
  | { type: 'hint'; topic: Topic; id?: string; withinMs?: number }
  /** A room's message, new or changed. */
  | { type: 'message'; room: string; message: object };

export const closeCodes = { badFrame: 4400, signedOut: 4401, accessEnded: 4403, resync: 4409 };
