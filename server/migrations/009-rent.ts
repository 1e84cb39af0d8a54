export const rent = `
create table rent_schedules (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "tenancyId" uuid not null,
  description text not null,
  "firstDueDate" date not null,
  -- Null once the schedule has stopped.
  "nextDueDate" date check ("nextDueDate" >= "firstDueDate"),
  -- Where it goes on if the move-out that stopped it is corrected.
  "resumesOn" date,
  "createdAt" timestamptz not null,
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId")
);
create index rent_schedules_tenancy on rent_schedules ("tenancyId");
create index rent_schedules_next on rent_schedules ("buildingId", "nextDueDate") where "nextDueDate" is not null;

create table rent_amounts (
  "scheduleId" uuid references rent_schedules,
  "startsOn" date,
  "amountCents" bigint not null check ("amountCents" > 0),
  primary key ("scheduleId", "startsOn")
);

create table charges (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "tenancyId" uuid not null,
  description text not null,
  period text not null,
  "dueDate" date not null,
  "amountCents" bigint not null check ("amountCents" > 0),
  currency text not null,
  "scheduleId" uuid references rent_schedules,
  "importId" uuid references imports,
  "voidReason" text,
  "createdAt" timestamptz not null,
  -- The rest sums up the charge's entries and attempts, and is rewritten under the row's lock.
  status text not null check (status in ('due', 'processing', 'paid', 'overdue', 'void')),
  pending text check (pending in ('page', 'debit', 'late_debit')),
  "paidCents" bigint not null default 0 check ("paidCents" >= 0),
  "creditedCents" bigint not null default 0 check ("creditedCents" between 0 and "amountCents"),
  "openCents" bigint not null generated always as (
    case when "voidReason" is null then greatest("amountCents" - "creditedCents" - "paidCents", 0) else 0 end
  ) stored,
  "excessCents" bigint not null generated always as (
    case when "voidReason" is null then greatest("paidCents" + "creditedCents" - "amountCents", 0) else "paidCents" end
  ) stored,
  "paidAt" timestamptz,
  "lastNotice" text not null check ("lastNotice" in ('none', 'reminder', 'overdue')),
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId"),
  check ((status = 'void') = ("voidReason" is not null)),
  check ((status in ('paid', 'void')) = ("openCents" = 0)),
  check ((status = 'processing') = (pending is not null))
);
create index charges_household on charges ("tenancyId", "dueDate", id) include (description);
create index charges_building on charges ("buildingId", "dueDate", id);
create index charges_open on charges ("buildingId", "dueDate") where "openCents" > 0;
create index charges_household_open on charges ("tenancyId", "dueDate") where "openCents" > 0;
create index charges_period on charges ("buildingId", period);
create index charges_excess on charges ("buildingId") where "excessCents" > 0;
create index charges_import on charges ("importId") where "importId" is not null;
create unique index charges_scheduled_once on charges ("scheduleId", period) where "scheduleId" is not null;

create table payment_attempts (
  id uuid primary key,
  "chargeId" uuid not null references charges,
  "sessionId" text not null unique,
  url text not null,
  "amountCents" bigint not null check ("amountCents" > 0),
  "payerId" uuid not null references memberships,
  "payerName" text not null,
  status text not null check (status in ('open', 'closing', 'expired', 'debiting', 'failed', 'paid', 'mismatched')),
  "refundedCents" bigint not null default 0,
  "disputedCents" bigint not null default 0,
  version int not null default 0,
  "createdAt" timestamptz not null,
  "expiresAt" timestamptz not null,
  "submittedAt" timestamptz,
  "checkAt" timestamptz,
  check ("refundedCents" + "disputedCents" <= "amountCents")
);
create index payment_attempts_charge on payment_attempts ("chargeId");
create index payment_attempts_check on payment_attempts ("checkAt") where "checkAt" is not null;
create unique index payment_attempts_one_page on payment_attempts ("chargeId") where status = 'open';

create table ledger_entries (
  id uuid primary key default gen_random_uuid(),
  number bigint not null generated always as identity (start with 1001),
  "buildingId" uuid not null,
  "tenancyId" uuid not null,
  "chargeId" uuid not null references charges,
  kind text not null check (kind in ('payment', 'credit', 'reversal', 'refund', 'dispute', 'reinstatement')),
  -- Null for a credit and for its reversal, in which no money moves.
  method text check (method in ('card', 'bank_debit', 'online', 'cheque', 'cash', 'transfer')),
  -- Positive lowers what is owed.
  "amountCents" bigint not null check ("amountCents" <> 0),
  "on" date not null,
  "payerName" text,
  note text,
  "attemptId" uuid references payment_attempts,
  "adjustsId" uuid references ledger_entries,
  "createdAt" timestamptz not null,
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId"),
  check (("amountCents" > 0) = (kind in ('payment', 'credit', 'reinstatement'))),
  check (("adjustsId" is null) = (kind in ('payment', 'credit')))
);
create index ledger_entries_charge on ledger_entries ("chargeId");
create index ledger_entries_household on ledger_entries ("tenancyId", "on", number);
create index ledger_entries_building on ledger_entries ("buildingId", "on");
create unique index ledger_entries_paid_once on ledger_entries ("attemptId") where kind = 'payment' and "attemptId" is not null;
create unique index ledger_entries_reversed_once on ledger_entries ("adjustsId") where kind = 'reversal';

create function refuse_rewriting() returns trigger language plpgsql as $$
  begin raise exception 'The ledger is only ever added to'; end
$$;
create trigger ledger_entries_kept before update or delete on ledger_entries
  for each statement execute function refuse_rewriting();
create trigger charges_kept
  before update of "tenancyId", description, period, "dueDate", "amountCents", currency or delete on charges
  for each statement execute function refuse_rewriting();

create table payment_events (
  id text primary key,
  type text not null,
  "sessionId" text,
  "paymentId" text,
  "receivedAt" timestamptz not null,
  "processedAt" timestamptz,
  check (num_nonnulls("sessionId", "paymentId") = 1)
);

create table payment_holds (
  "tenancyId" uuid primary key references tenancies,
  reason text not null
);
`;
