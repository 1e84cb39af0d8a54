import type { AuditAction } from '@resident/domain/features/console/audit';
import { sql } from 'kysely';
import { type Deferred, recordsOf } from './database/deferred';

export interface AuditEntry {
  /** Null for the system or the command line. */
  by: { userId: string } | null;
  buildingId: string | null;
  action: AuditAction;
  subjectId: string;
  details?: Record<string, unknown>;
}

export const insertAuditEntries: Deferred<AuditEntry> = (entries, now) => {
  const rows = entries.map(({ by, details = {}, ...entry }) => ({ ...entry, userId: by?.userId, details }));
  return sql`
    insert into audit_entries ("buildingId", "userId", action, "subjectId", details, at)
    select *, ${now} from ${recordsOf(rows)}
      as given ("buildingId" uuid, "userId" uuid, action text, "subjectId" uuid, details jsonb)`;
};
