export const moveIn = `
create table move_in_steps (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  position int not null,
  title text not null,
  body text not null,
  type text not null check (type in ('acknowledge', 'upload', 'info', 'slot')),
  required boolean not null,
  version int not null default 1,
  removed boolean not null default false,
  unique (id, "buildingId")
);
create index move_in_steps_order on move_in_steps ("buildingId", position);

create table move_in_submissions (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null generated always as identity,
  "buildingId" uuid not null,
  "stepId" uuid not null,
  "memberId" uuid not null references memberships,
  status text not null check (status in ('submitted', 'approved', 'rejected', 'waived')),
  -- The step's words at the time.
  title text not null,
  body text not null,
  value text,
  "fileKey" uuid references files on delete set null,
  "rejectReason" text check ("rejectReason" is null or status = 'rejected'),
  "submittedAt" timestamptz check (("submittedAt" is null) = (status = 'waived')),
  "eraseAt" timestamptz,
  foreign key ("stepId", "buildingId") references move_in_steps (id, "buildingId"),
  unique ("memberId", "stepId")
);
create index move_in_submissions_queue on move_in_submissions ("buildingId") where status = 'submitted';
create index move_in_submissions_erase on move_in_submissions ("eraseAt") where "eraseAt" is not null;
create index move_in_submissions_file on move_in_submissions ("fileKey") where "fileKey" is not null;

create table move_in_slots (
  id uuid primary key default gen_random_uuid(),
  "stepId" uuid not null references move_in_steps,
  "startsAt" timestamptz not null,
  "endsAt" timestamptz not null check ("endsAt" > "startsAt"),
  capacity int not null check (capacity > 0),
  unique ("stepId", "endsAt")
);

create table move_in_bookings (
  "tenancyId" uuid references tenancies,
  "stepId" uuid references move_in_steps,
  -- Null once the time was withdrawn: the household may pick again, even after finishing.
  "slotId" uuid references move_in_slots on delete set null,
  primary key ("tenancyId", "stepId")
);
create index move_in_bookings_slot on move_in_bookings ("slotId");

create table finished_move_ins (
  "memberId" uuid primary key references memberships on delete cascade,
  at timestamptz not null
);
`;
