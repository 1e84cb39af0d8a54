export const stores = `
create table public_pages (
  name text primary key check (name in ('privacy', 'terms', 'contact')),
  text text not null check (text <> ''),
  "updatedAt" timestamptz not null
);
`;
