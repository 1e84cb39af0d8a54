export const maintenance = `
create table requests (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null,
  "unitId" uuid,
  "tenancyId" uuid,
  number int not null,
  category text not null check (category in ('plumbing', 'electrical', 'appliance', 'hvac', 'other')),
  location text not null,
  description text not null,
  "photoKeys" uuid[] not null check (cardinality("photoKeys") <= 5),
  "entryPermitted" boolean not null,
  "preferredTime" text,
  urgent boolean not null,
  status text not null check (status in ('submitted', 'in_progress', 'on_hold', 'resolved', 'cancelled')),
  "assigneeId" uuid references memberships,
  "visitAt" timestamptz,
  rating int check (rating is null or (rating between 1 and 5 and status = 'resolved')),
  "followsId" uuid references requests,
  "createdBy" uuid not null,
  "createdAt" timestamptz not null,
  "updatedAt" timestamptz not null,
  "resolvedAt" timestamptz check (("resolvedAt" is not null) = (status = 'resolved')),
  -- Lists sort by this alone: urgent, then open, then closed, each newest first.
  position bigint not null generated always as (
    number + 10000000000 * case when status in ('resolved', 'cancelled') then 0 when urgent then 2 else 1 end
  ) stored,
  foreign key ("createdBy", "buildingId") references memberships (id, "buildingId"),
  foreign key ("unitId", "buildingId") references units (id, "buildingId"),
  foreign key ("tenancyId", "unitId") references tenancies (id, "unitId"),
  check ("tenancyId" is null or "unitId" is not null),
  unique ("buildingId", number)
);
create index requests_household on requests ("tenancyId", position);
create index requests_queue on requests ("buildingId", position) include (id, "unitId");
create index requests_cancelled on requests ("buildingId", position) where status = 'cancelled';
create index requests_resolved on requests ("buildingId", "resolvedAt") include ("createdAt", rating, position)
  where status = 'resolved';
create unique index requests_follow_up on requests ("followsId")
  where "followsId" is not null and status <> 'cancelled';

-- Keeps a building's next number until the transaction ends. Callers queue for the lock, where a counter's row
-- would wake them all at each commit. Unlike a subquery, a volatile function then sees what the last one added.
create function next_request_number(uuid) returns int language plpgsql volatile strict as $$ begin
  perform pg_advisory_xact_lock(hashtextextended('requests ' || $1, 0));
  return coalesce((select number from requests where "buildingId" = $1 order by number desc limit 1), 1000) + 1;
end $$;

create table request_events (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null generated always as identity,
  "requestId" uuid not null references requests,
  type text not null check (type in ('status', 'comment', 'note', 'assignment', 'visit', 'rating')),
  "fromStatus" text,
  "toStatus" text check (("toStatus" is not null) = (type = 'status')),
  text text,
  "visitAt" timestamptz,
  "photoKeys" uuid[] not null default '{}',
  "authorId" uuid not null references memberships,
  at timestamptz not null
);
create index request_events_timeline on request_events ("requestId", sequence);
`;
