export const foundation = String.raw`
create table installation (
  "only" boolean primary key default true check ("only"),
  mode text not null check (mode in ('demo', 'serve')),
  "demoSecret" text check (("demoSecret" is not null) = (mode = 'demo'))
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null default '',
  phone text,
  "phoneVisible" boolean not null default false,
  language text not null default 'en',
  "languageChosen" boolean not null default false,
  "isAdmin" boolean not null default false,
  "createdAt" timestamptz not null
);
-- Lists look up many names, and an index that includes them spares each a visit to the table.
create index users_names on users (id) include (name);
create index users_admins on users (id) where "isAdmin";

create table sign_in_codes (
  -- An email address, with what the code is for unless that is signing in.
  subject text primary key,
  hash text not null,
  guesses int not null,
  "expiresAt" timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users on delete cascade,
  salt text not null,
  generation int not null,
  parent int,
  "rotatedAt" timestamptz not null,
  "expiresAt" timestamptz not null
);
create index sessions_user on sessions ("userId");

create table attempts (
  name text,
  subject text,
  count int not null,
  "resetsAt" timestamptz not null,
  primary key (name, subject)
);

-- A key lasts a week and a user's row for ever, so no write pays for checking a foreign key.
create table idempotency_keys (
  "userId" uuid,
  key text,
  fingerprint text not null,
  answer json,
  "createdAt" timestamptz not null,
  primary key ("userId", key)
);

create function writer_lock(uuid) returns bigint language sql immutable return uuid_hash_extended($1, 0);

-- A person's writes share one lock, which deleting the account takes alone. A key's lock queues its twins.
-- Unlike a subquery, a volatile function sees what was committed while it waited.
create function begin_write(uuid, text) returns json language plpgsql volatile as $$ begin
  perform pg_advisory_xact_lock_shared(writer_lock($1)), pg_advisory_xact_lock(hashtextextended($1 || $2, 0));
  return (select json_build_object('spent', (
      select json_build_object('fingerprint', fingerprint, 'answer', answer)
      from idempotency_keys where "userId" = $1 and key = $2))
    where exists (select from sessions where "userId" = $1));
end $$;

create table buildings (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  currency text not null,
  locale text not null,
  address text,
  "officeEmail" text,
  "officePhone" text,
  "officeHours" text,
  "emergencyPhone" text,
  "hasAmenities" boolean not null,
  "isSample" boolean not null default false,
  "isArchived" boolean not null default false,
  "setupHidden" boolean not null default false
);
create unique index buildings_name on buildings (lower(name));

create table units (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  label text not null,
  floor int not null,
  "isRetired" boolean not null default false,
  -- Padding puts 4B before 4AA and 99 before 100.
  "sortLabel" text collate "C" not null generated always as (lpad(upper(label), 24)) stored,
  unique (id, "buildingId") include (label, floor)
);
create unique index units_label on units ("buildingId", lower(label));
create index units_order on units ("buildingId", floor, "sortLabel");
create index units_by_label on units ("buildingId", "sortLabel") include (id, label, "isRetired");

create table tenancies (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "unitId" uuid not null,
  "startsOn" date not null,
  "leaseEndsOn" date check ("leaseEndsOn" >= "startsOn"),
  "lastDay" date,
  "movedOutOn" date,
  "transferredToId" uuid references tenancies,
  foreign key ("unitId", "buildingId") references units (id, "buildingId"),
  unique ("buildingId", id),
  unique (id, "unitId")
);
create index tenancies_unit on tenancies ("unitId") include (id, "startsOn", "movedOutOn");
create index tenancies_building on tenancies ("buildingId") include (id, "unitId", "startsOn", "lastDay")
  where "movedOutOn" is null;
create index tenancies_leaving on tenancies ("buildingId", "lastDay") where "lastDay" is not null;
create unique index tenancies_start on tenancies ("unitId", "startsOn") where "movedOutOn" is null;

create table memberships (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  "tenancyId" uuid,
  "userId" uuid references users,
  role text not null check (role in ('resident', 'manager', 'desk', 'maintenance')),
  status text not null check (status in ('invited', 'active', 'former', 'ended')),
  "inviteCode" text unique,
  "inviteName" text,
  "inviteEmail" text,
  "inviteExpiresAt" timestamptz,
  "inviteSentAt" timestamptz,
  "createdAt" timestamptz not null,
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId"),
  unique ("buildingId", id) include ("tenancyId", "userId", status, "inviteName"),
  check ((role = 'resident') = ("tenancyId" is not null)),
  check (role = 'resident' or status in ('active', 'ended')),
  check ((status = 'invited') = ("inviteCode" is not null)),
  check (status <> 'invited' or ("userId" is null and "inviteExpiresAt" is not null)),
  check (status in ('invited', 'ended') or "userId" is not null)
);
create index memberships_user on memberships ("userId");
create index memberships_tenancy on memberships ("tenancyId") include (id, status, "userId", "inviteName", "createdAt");
create index memberships_invited on memberships ("buildingId") where status = 'invited';
create unique index memberships_resident on memberships ("tenancyId", "userId") where status = 'active';
create unique index memberships_staff on memberships ("buildingId", role, "userId")
  where status = 'active' and "tenancyId" is null;

create table files (
  key uuid primary key,
  "uploaderId" uuid not null references memberships,
  name text not null,
  "contentType" text not null,
  size int not null,
  "ownerKind" text,
  "ownerId" uuid,
  "createdAt" timestamptz not null,
  check (("ownerKind" is null) = ("ownerId" is null))
);
create index files_uploader on files ("uploaderId");
create index files_unattached on files ("createdAt") where "ownerId" is null;

create table audit_entries (
  id bigint primary key generated always as identity,
  "buildingId" uuid references buildings,
  "userId" uuid references users,
  action text not null,
  "subjectId" uuid not null,
  details jsonb not null,
  at timestamptz not null
);
create index audit_entries_building on audit_entries ("buildingId", at, id);

-- Text as a search compares it: without case, accents or apostrophes. Plain ASCII takes the short way.
-- PL/pgSQL keeps its plan, where an SQL function would be planned anew in every query.
create function folded(text) returns text language plpgsql immutable strict parallel safe as $$ begin return
  replace(case when octet_length($1) = length($1) then lower($1 collate "C") collate "default" else
    replace(replace(replace(
      translate(lower(regexp_replace(normalize($1, nfkd), '[\u0300-\u036f\u200b-\u200f\u202a-\u202e]', '', 'g')),
        'øØłŁđĐðÐıÆŒ’ʼ', 'oollddddiæœ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')
  end, '''', '');
end $$;
`;
