import type {
  AttemptStatus,
  ChargeStatus,
  EntryKind,
  PaymentMethod,
  Pending,
} from '@resident/domain/features/rent/rules';
import type { Generated, GeneratedAlways } from 'kysely';

export interface RentTables {
  rent_schedules: {
    id: Generated<string>;
    buildingId: string;
    tenancyId: string;
    description: string;
    firstDueDate: string;
    nextDueDate: string | null;
    resumesOn: string | null;
    createdAt: Date;
  };
  rent_amounts: { scheduleId: string; startsOn: string; amountCents: number };
  charges: {
    id: Generated<string>;
    buildingId: string;
    tenancyId: string;
    description: string;
    period: string;
    dueDate: string;
    amountCents: number;
    currency: string;
    scheduleId: string | null;
    importId: string | null;
    voidReason: string | null;
    createdAt: Date;
    status: ChargeStatus;
    pending: Pending | null;
    paidCents: Generated<number>;
    creditedCents: Generated<number>;
    openCents: GeneratedAlways<number>;
    excessCents: GeneratedAlways<number>;
    paidAt: Date | null;
    lastNotice: 'none' | 'reminder' | 'overdue';
  };
  payment_attempts: {
    id: string;
    chargeId: string;
    sessionId: string;
    url: string;
    amountCents: number;
    payerId: string;
    payerName: string;
    status: AttemptStatus;
    refundedCents: Generated<number>;
    disputedCents: Generated<number>;
    /** Counts the provider's answers that have been applied, so that a slow, older one is noticed. */
    version: Generated<number>;
    createdAt: Date;
    expiresAt: Date;
    submittedAt: Date | null;
    /** When to ask the provider again, in case no webhook comes. */
    checkAt: Date | null;
  };
  ledger_entries: {
    id: Generated<string>;
    number: GeneratedAlways<number>;
    buildingId: string;
    tenancyId: string;
    chargeId: string;
    kind: EntryKind;
    method: PaymentMethod | null;
    amountCents: number;
    on: string;
    payerName: string | null;
    note: string | null;
    attemptId: string | null;
    adjustsId: string | null;
    createdAt: Date;
  };
  payment_events: {
    id: string;
    type: string;
    sessionId: string | null;
    paymentId: string | null;
    receivedAt: Date;
    processedAt: Date | null;
  };
  payment_holds: { tenancyId: string; reason: string };
}
