export const notifications = `
create table devices (
  id uuid primary key default gen_random_uuid(),
  -- A device belongs to a sign-in, and goes with it.
  "sessionId" uuid not null unique references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android', 'web')),
  token text not null unique,
  keys jsonb check ((keys is not null) = (platform = 'web')),
  "registeredAt" timestamptz not null
);

-- A row is a channel that a person has turned off for a category.
create table notification_mutes (
  "userId" uuid references users on delete cascade,
  category text,
  channel text check (channel in ('push', 'email')),
  primary key ("userId", category, channel)
);

create table notifications (
  id bigint primary key generated always as identity,
  -- No foreign key, which would have every write lock its building's row. The audience is found by memberships.
  "buildingId" uuid not null,
  "tenancyIds" uuid[],
  "membershipIds" uuid[],
  "staffRoles" text[],
  "allResidents" boolean not null,
  "reachesFormer" boolean not null,
  "exceptUserId" uuid,
  category text not null,
  type text not null,
  "subjectId" text not null,
  path text not null,
  texts jsonb not null,
  urgent boolean not null,
  once text,
  -- Not yet handed out to its audience.
  pending boolean not null default true,
  "createdAt" timestamptz not null
);
create index notifications_pending on notifications (id) where pending;
create index notifications_subject on notifications ("subjectId");
create unique index notifications_once on notifications (once) where once is not null;

create table inbox_entries (
  "membershipId" uuid references memberships,
  "notificationId" bigint references notifications on delete cascade,
  read boolean not null default false,
  primary key ("membershipId", "notificationId") include (read)
);
create index inbox_entries_unread on inbox_entries ("membershipId", "notificationId") where not read;
create index inbox_entries_notification on inbox_entries ("notificationId");

-- What is still to be sent: one row for each device, and one for email.
create table deliveries (
  id bigint primary key generated always as identity,
  "membershipId" uuid not null,
  "notificationId" bigint not null,
  channel text not null check (channel in ('ios', 'android', 'web', 'email')),
  "deviceId" uuid references devices on delete cascade,
  -- An email that goes only if no push gets through.
  standby boolean not null default false,
  attempts int not null default 0,
  "lastError" text,
  -- Null once it is given up. It stays for a while, for admins to see.
  "dueAt" timestamptz check ("dueAt" is not null or "lastError" is not null),
  foreign key ("membershipId", "notificationId") references inbox_entries on delete cascade,
  check ((channel = 'email') = ("deviceId" is null))
);
create index deliveries_due on deliveries (channel, "dueAt");
create index deliveries_entry on deliveries ("membershipId", "notificationId");
create index deliveries_device on deliveries ("deviceId") where "deviceId" is not null;
`;
