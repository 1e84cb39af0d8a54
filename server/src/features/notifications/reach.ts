import { type Expression, type RawBuilder, sql } from 'kysely';
import type { PushSender } from '../../core/push/sender';

export function muted(
  userId: Expression<unknown>,
  category: Expression<unknown>,
  channel: 'push' | 'email',
): RawBuilder<boolean> {
  return sql`exists (
    select from notification_mutes mute
    where mute."userId" = ${userId} and mute.category = ${category} and mute.channel = ${sql.lit(channel)})`;
}

/** A person's devices on the platforms that are set up. */
export function devicesOf({ transports }: PushSender, userId: Expression<unknown>): RawBuilder<unknown> {
  return sql`
    select device.id, device.platform
    from sessions signin join devices device on device."sessionId" = signin.id
    where signin."userId" = ${userId} and device.platform = any(${Object.keys(transports)}::text[])`;
}

/** Whether membership `m` may have notification `n` at this moment. */
export const mayHear = sql<boolean>`(m.status = 'active' or (m.status = 'former' and n."reachesFormer"))`;
