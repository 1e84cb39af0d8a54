export const imports = `
create table import_drafts (
  id uuid primary key default gen_random_uuid(),
  "membershipId" uuid not null references memberships,
  "fileName" text not null,
  bytes bytea not null,
  "createdAt" timestamptz not null
);
create index import_drafts_owner on import_drafts ("membershipId");

create table imports (
  id uuid primary key,
  number bigint not null generated always as identity,
  "buildingId" uuid not null references buildings,
  kind text not null check (kind in ('charges', 'roster')),
  "fileName" text not null,
  added jsonb not null,
  -- The columns and answers that the building's next import of this kind starts from.
  habits jsonb not null,
  "userId" uuid references users,
  "createdAt" timestamptz not null,
  "undoneAt" timestamptz check ("undoneAt" is null or kind = 'charges')
);
create index imports_building on imports ("buildingId", number);
`;
