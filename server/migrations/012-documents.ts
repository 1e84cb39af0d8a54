export const documents = `
create table documents (
  id uuid primary key default gen_random_uuid(),
  "buildingId" uuid not null references buildings,
  -- Null on the building's own shelf.
  "tenancyId" uuid,
  title text not null,
  "fileKey" uuid not null unique references files,
  "createdAt" timestamptz not null,
  foreign key ("tenancyId", "buildingId") references tenancies (id, "buildingId")
);
create index documents_building on documents ("buildingId") where "tenancyId" is null;
create index documents_household on documents ("tenancyId");
`;
