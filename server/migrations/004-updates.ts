export const updates = `
create sequence post_numbers;

create table posts (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  -- Drawn again when a scheduled post goes out.
  number bigint not null default nextval('post_numbers'),
  status text not null check (status in ('scheduled', 'published', 'withdrawn')),
  category text not null check (category in ('notice', 'maintenance', 'event')),
  title text not null,
  body text not null,
  "attachmentKeys" uuid[] not null default '{}',
  audience text not null check (audience in ('building', 'floors', 'units')),
  floors int[] not null default '{}' check ((audience = 'floors') = (floors <> '{}')),
  "unitIds" uuid[] not null default '{}' check ((audience = 'units') = ("unitIds" <> '{}')),
  "startsAt" timestamptz,
  "endsAt" timestamptz check (("endsAt" is null) = ("startsAt" is null) and "endsAt" > "startsAt"),
  urgent boolean not null,
  "pinnedUntil" timestamptz,
  "publishAt" timestamptz not null,
  "editedAt" timestamptz,
  revision int not null default 0,
  "authorId" uuid not null references memberships,
  -- Shared by the copies of one post in several buildings.
  "copyGroup" uuid,
  -- The feed sorts by this alone: pinned, then the rest, each newest first. Its remainder is the number.
  position bigint not null generated always as (
    number + case when "pinnedUntil" is null then 0 else 1000000000000 end
  ) stored,
  unique (id, position)
);
create index posts_feed on posts ("buildingId", position) where status = 'published' and audience = 'building';
create index posts_latest on posts ("buildingId", (position % 1000000000000))
  where status = 'published' and audience = 'building';
create index posts_by_status on posts ("buildingId", status, position);
create index posts_due on posts ("publishAt") where status = 'scheduled';
create index posts_pinned on posts ("pinnedUntil") where "pinnedUntil" is not null;
create index posts_copies on posts ("copyGroup") where "copyGroup" is not null;
create index posts_attachments on posts using gin ("attachmentKeys");

-- The households that lived on the chosen floors, or in the chosen units, when a post went out.
create table post_homes (
  "postId" uuid,
  "tenancyId" uuid references tenancies,
  position bigint not null,
  primary key ("postId", "tenancyId"),
  foreign key ("postId", position) references posts (id, position) on update cascade
);
create index post_homes_feed on post_homes ("tenancyId", position);

create table post_reads (
  "membershipId" uuid references memberships,
  "postId" uuid references posts,
  "readAt" timestamptz not null,
  "acknowledgedAt" timestamptz,
  primary key ("membershipId", "postId")
);
create index post_reads_post on post_reads ("postId") include ("membershipId", "acknowledgedAt");
`;
