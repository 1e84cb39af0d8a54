import type { Formats } from '../../core/format';
import type { Translate } from '../../core/text';
import type { AuditEntry } from './contract';

/** What an entry adds to its action and subject, such as who took a package and why. */
export function particularsOf(entry: AuditEntry, t: Translate, formats: Formats): string[] {
  const { role, method, releasedTo, date, reason, count } = entry;
  return [
    role !== null && t(`roles.${role}`),
    method !== null && t(`rent.paidBy.${method}`),
    releasedTo !== null && t('console.audit.handedTo', { name: releasedTo }),
    date !== null && t('console.audit.effective', { date: formats.date(date) }),
    count !== null && t('console.audit.count', { number: count }),
    reason !== null && t('console.audit.reason', { reason }),
  ].filter((words) => words !== false);
}
