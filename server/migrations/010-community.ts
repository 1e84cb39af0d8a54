export const community = `
create sequence conversation_activity;

-- A thread, a direct conversation or one with the office. The author of the last is always the resident.
create table conversations (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  kind text not null check (kind in ('thread', 'dm', 'office')),
  "authorId" uuid not null references memberships,
  "userId" uuid not null references users,
  "authorFloor" int,
  "otherId" uuid references memberships check ("otherId" <> "authorId"),
  title text,
  topic text check (topic in ('question', 'feedback', 'neighbourhood', 'for_sale', 'general')),
  state text not null default 'visible' check (state in ('visible', 'held', 'hidden', 'removed', 'deleted')),
  preview text not null default '',
  "visibleCount" int not null default 0,
  "lastPosition" int not null default 0,
  waiting boolean not null default false,
  activity bigint not null default nextval('conversation_activity'),
  "activeAt" timestamptz not null,
  check ((kind = 'dm') = ("otherId" is not null)),
  check ((kind = 'thread') = (title is not null and topic is not null))
);
create index conversations_board on conversations ("buildingId", activity) where kind = 'thread';
create index conversations_inbox on conversations ("buildingId", activity) where kind = 'office';
create index conversations_waiting on conversations ("buildingId", activity) where waiting;
create index conversations_dm_author on conversations ("authorId") where kind = 'dm';
create index conversations_dm_other on conversations ("otherId") where kind = 'dm';
create unique index conversations_dm on conversations (least("authorId", "otherId"), greatest("authorId", "otherId"))
  where kind = 'dm';
create unique index conversations_office on conversations ("authorId") where kind = 'office';

create table messages (
  id uuid primary key default gen_random_uuid(),
  "conversationId" uuid not null references conversations,
  position int not null,
  revision int not null default 0,
  "authorId" uuid not null references memberships,
  "userId" uuid not null references users,
  "authorFloor" int,
  body text not null,
  words tsvector check (words is null or state <> 'deleted'),
  state text not null check (state in ('visible', 'held', 'hidden', 'removed', 'deleted')),
  -- Others have seen it, so it leaves a trace when it goes.
  published boolean not null,
  restored boolean not null default false,
  "removalReason" text,
  "clientKey" text,
  "createdAt" timestamptz not null,
  unique ("conversationId", position),
  check ((state = 'deleted') = (body = '')),
  check ((state = 'removed') = ("removalReason" is not null)),
  check (published or state in ('held', 'removed', 'deleted'))
);
create index messages_user on messages ("userId", "conversationId");
create index messages_words on messages using gin (words) with (fastupdate = off) where words is not null;

create table participants (
  "conversationId" uuid references conversations,
  "membershipId" uuid references memberships,
  joined boolean not null default false,
  muted boolean not null default false,
  "readPosition" int not null default 0,
  "notifiedPosition" int not null default 0,
  primary key ("conversationId", "membershipId")
);

-- Between people, not memberships, so that a move to another unit lifts neither a block nor a suspension.
create table blocks (
  id uuid primary key default gen_random_uuid(),
  "userId" uuid not null references users,
  "blockedUserId" uuid not null references users check ("blockedUserId" <> "userId"),
  unique ("userId", "blockedUserId")
);

create table community_members (
  "buildingId" uuid references buildings,
  "userId" uuid references users,
  "rulesAcceptedAt" timestamptz,
  "suspendedUntil" timestamptz,
  "suspensionReason" text,
  primary key ("buildingId", "userId"),
  check (("suspendedUntil" is null) = ("suspensionReason" is null))
);
create index community_members_user on community_members ("userId");

create table community_settings (
  "buildingId" uuid primary key references buildings,
  "houseRules" text,
  "heldWords" text[] not null
);

-- Only open ones: a decision goes to the audit log, and the evidence goes with the row.
create table reviews (
  id uuid primary key default gen_random_uuid(),
  sequence bigint not null generated always as identity,
  "buildingId" uuid not null references buildings,
  subject text not null check (subject in ('thread', 'message', 'dm', 'person')),
  "subjectId" uuid not null,
  "personId" uuid not null references memberships,
  "conversationId" uuid references conversations,
  title text,
  "heldFor" text,
  evidence jsonb not null,
  "createdAt" timestamptz not null,
  unique ("subjectId", "personId"),
  check ((subject = 'person') = ("conversationId" is null))
);
create index reviews_queue on reviews ("buildingId", sequence);

create table reports (
  id uuid primary key default gen_random_uuid(),
  "reviewId" uuid not null references reviews on delete cascade,
  "userId" uuid not null references users,
  reason text not null,
  "createdAt" timestamptz not null,
  unique ("reviewId", "userId")
);
`;
