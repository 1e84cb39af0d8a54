import { type Cell, fold } from './sheet';

/** What a row's status says of it. `inactive` is about nobody who lives here, or a charge that is not owed. */
export type RowStatus = 'vacant' | 'past' | 'future' | 'inactive' | 'paid';

// Whole statuses only: "Past due" and "Partly paid" are still owed.
const patterns: [RowStatus, RegExp][] = [
  [
    'vacant',
    /^(vacant|vacancy|empty|unoccupied|vacante|desocupad[ao])\b|^(model|down|admin down|available|office|tbd)$/,
  ],
  [
    'past',
    /^(past|former|previous|moved out|vacated|evicted|ended|terminated)( (resident|tenant|lease)s?)?$/,
  ],
  ['future', /^(future|upcoming|incoming)( (resident|tenant|lease)s?)?$/],
  ['future', /^pending (resident|tenant|lease|renewal|move in)$/],
  ['inactive', /^(applicant|prospect)s?\b|^(waitlist|denied|inactive|cancell?ed|void|voided|anulado)$/],
  ['paid', /^(paid|paid in full|pagado)$/],
];

/** Ledgers list payments among their charges, and directories guarantors among their residents. */
export function isOtherType(cell: Cell): boolean {
  return /^(payment|receipt|credit|credit memo|refund|co ?signer|guarantor|emergency contact)$/.test(
    fold(cell),
  );
}

/** A directory also lists those who may not live there, or should have no account. */
export function isDoubtfulPerson(type: string): boolean {
  return /^(pet|dog|cat|vehicle|vendor|agent|owner|landlord|minor|child|dependent)s?\b/.test(fold(type));
}

/** "Rent payment" and "Credit check" are charges. */
export function readsAsReceipt(description: string): boolean {
  return /^((ach|bank|card|cash|check|cheque|online) )?(payment|pmt|prepayment|receipt|refund|pago|credit(?! (card|check|report)))\b|\breceived\b/.test(
    fold(description),
  );
}

export function statusOf(cell: Cell): RowStatus | undefined {
  if (cell === '') return undefined;
  const words = fold(cell);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The status that a title such as "Future Residents/Applicants" gives the rows under it, if it is about people. */
export function sectionOf(title: string): { status: RowStatus | undefined } | undefined {
  const words = fold(title.replace(/( [-–] |[(:]).*/, '')).replace(/s applicants$/, 's');
  const [group] = /^(.+ )?(resident|tenant|lease|applicant)s$|^(current|active)\b/.exec(words) ?? [];
  if (group === undefined) return undefined;
  const status = statusOf(group);
  return { status: status === 'vacant' ? undefined : status };
}

/** Whether a status says that someone lives there. A number is how many do. */
export function isResiding(status: string): boolean {
  return /^(\d*|yes|y|true|ok)$|^(current|active|occupied|leased|rented|let|notice|on notice|ntv|evict|eviction|renew(ed|al)|mtm|month to month|resident|tenant|primary|past due|overdue|due|unpaid|late|activ[oa]|ocupad[oa])\b/.test(
    fold(status),
  );
}
