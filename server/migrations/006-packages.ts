export const packages = `
create table packages (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "tenancyId" uuid not null,
  carrier text not null,
  "trackingRef" text,
  location text not null,
  addressee text,
  "photoKey" uuid,
  status text not null check (status in ('waiting', 'collected', 'returned')),
  "pickupCode" text check (("pickupCode" is not null) = (status = 'waiting')),
  "arrivedAt" timestamptz not null,
  "loggedBy" uuid not null references memberships,
  "remindAt" timestamptz check ("remindAt" is null or status = 'waiting'),
  "collectedAt" timestamptz check (("collectedAt" is not null) = (status = 'collected')),
  "returnedAt" timestamptz check (("returnedAt" is not null) = (status = 'returned')),
  "releasedTo" text check ("releasedTo" is null or (status = 'collected' and reason is not null)),
  reason text,
  -- Drawn again when the package leaves the desk.
  sequence bigint not null generated always as identity,
  -- Lists sort by this alone: waiting, then the rest, each latest first.
  position bigint not null generated always as (
    sequence + case status when 'waiting' then 1000000000000 else 0 end
  ) stored,
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId")
);
create index packages_household on packages ("tenancyId", position);
create index packages_desk on packages ("buildingId", position) include (id, "trackingRef");
create index packages_returned on packages ("buildingId", position) where status = 'returned';
create index packages_tracking on packages ("trackingRef") where "trackingRef" is not null;
create index packages_reminders on packages ("remindAt") where "remindAt" is not null;
create unique index packages_code on packages ("pickupCode", "buildingId") where "pickupCode" is not null;
`;
