import { type Cell, fold } from './sheet';

/** What a row's status says of it. `inactive` is about nobody who lives here, or a charge that is not owed. */
export type RowStatus = 'vacant' | 'past' | 'future' | 'inactive';

// Whole statuses only: "Past due" and "Partly paid" are still owed.
const patterns: [RowStatus, RegExp][] = [
  ['vacant', /^(vacant|vacancy|empty|unoccupied|vacante|desocupad[ao])\b|^(model|down|admin down)$/],
  ['past', /^(past|former|previous|moved out|vacated|evicted|ended|terminated)( (resident|tenant|lease))?$/],
  ['future', /^(future|upcoming|incoming)( (resident|tenant|lease))?$/],
  ['inactive', /^(applicant|prospect|waitlist|denied|inactive|cancell?ed)$/],
  ['inactive', /^(void|voided|paid|paid in full|anulado|pagado)$/],
];

/** Ledgers list payments among their charges, and directories guarantors among their residents. */
export function isOtherType(cell: Cell): boolean {
  return /^(payment|receipt|credit|credit memo|refund|co ?signer|guarantor|emergency contact)$/.test(
    fold(cell),
  );
}

export function statusOf(cell: Cell): RowStatus | undefined {
  if (cell === '') return undefined;
  const words = fold(cell);
  return patterns.find(([, pattern]) => pattern.test(words))?.[0];
}
