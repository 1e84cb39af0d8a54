import { isTextKey, type Translate } from '../../core/text';
import type { consoleMessages } from './messages';

type Words = (typeof consoleMessages)['audit']['action'];

/** What can be written to the audit log: only what has words. */
export type AuditAction = { [Group in keyof Words]: `${Group}.${keyof Words[Group] & string}` }[keyof Words];

export const auditFilters = ['key', 'money', 'access', 'moderation', 'releases', 'all'] as const;
export type AuditFilter = (typeof auditFilters)[number];

const kinds = {
  money: [
    'charge.',
    'ledger.',
    'schedule.',
    'payments.',
    'attempt.failed',
    'attempt.mismatched',
    'import.charges',
    'import.undone',
  ],
  access: [
    'tenancy.',
    'move_out.',
    'member.',
    'invite.',
    'invites.',
    'staff.',
    'admin.',
    'import.roster',
    'building.archived',
    'building.restored',
  ],
  moderation: ['review.', 'message.', 'posting.', 'community.'],
  releases: ['package.released'],
};

/** How the actions that each filter shows begin. */
export const auditPrefixes: Record<AuditFilter, string[]> = {
  ...kinds,
  key: Object.values(kinds).flat(),
  all: [''],
};

export function actionName(action: string, t: Translate): string {
  const key = `console.audit.action.${action}`;
  return t(isTextKey(key) ? key : 'console.audit.otherAction');
}

/** `byName` is null for the system, and empty for a deleted account. */
export function doerName(byName: string | null, t: Translate): string {
  return byName === null ? t('console.audit.system') : byName || t('console.audit.formerUser');
}
