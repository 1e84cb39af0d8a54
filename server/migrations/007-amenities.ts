export const amenities = `
create table amenities (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  name text not null,
  rules text not null,
  "openTime" text not null,
  "closeTime" text not null,
  "weekdayHours" jsonb not null,
  "slotMinutes" int not null check ("slotMinutes" between 30 and 240),
  capacity int not null check (capacity > 0),
  "maxActivePerUnit" int not null check ("maxActivePerUnit" > 0),
  active boolean not null,
  unique ("buildingId", id)
);

create table amenity_closures (
  id uuid primary key default gen_random_uuid(),
  "amenityId" uuid not null references amenities,
  "firstDay" date not null,
  "lastDay" date not null check ("lastDay" >= "firstDay"),
  "fromTime" text,
  "untilTime" text,
  reason text not null
);
create index amenity_closures_ahead on amenity_closures ("amenityId", "lastDay");

create table bookings (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "amenityId" uuid not null,
  "tenancyId" uuid not null,
  "residentId" uuid references memberships,
  "startsAt" timestamptz not null,
  -- Searches by time rely on this bound.
  "endsAt" timestamptz not null check ("endsAt" - "startsAt" between '30 minutes' and '4 hours'),
  status text not null check (status in ('confirmed', 'cancelled')),
  "cancelReason" text check ("cancelReason" is null or status = 'cancelled'),
  "remindAt" timestamptz,
  "createdAt" timestamptz not null,
  foreign key ("buildingId", "amenityId") references amenities ("buildingId", id),
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId")
);
create unique index bookings_place on bookings ("amenityId", "startsAt", "residentId") include ("endsAt")
  where status = 'confirmed';
create index bookings_household on bookings ("tenancyId", "startsAt", id);
create index bookings_building on bookings ("buildingId", "startsAt", id);
create index bookings_reminders on bookings ("remindAt") where "remindAt" is not null;
`;
