import type { AuditAction } from '@resident/domain/features/console/audit';
import { sql } from 'kysely';
import { deferred } from './database/deferred';

export interface AuditEntry {
  /** Null for the system or the command line. */
  by: { userId: string } | null;
  buildingId: string | null;
  action: AuditAction;
  subjectId: string;
  details?: Record<string, unknown>;
}

export function auditRow({ by, details = {}, ...entry }: AuditEntry): object {
  return { userId: by?.userId, details, ...entry };
}

export const insertAuditEntries = deferred<object>(
  (records, now) => sql`
    insert into audit_entries ("buildingId", "userId", action, "subjectId", details, at)
    select *, ${now} from ${records}
      as given ("buildingId" uuid, "userId" uuid, action text, "subjectId" uuid, details jsonb)`,
);
