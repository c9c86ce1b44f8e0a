export default `
create table housekeeping (
  "companyId" uuid primary key references companies,
  "beganAt" timestamptz(3) not null
);

-- Stored files that no record names, and since when.
create table "strayFiles" (
  key text collate "C" primary key,
  "companyId" uuid not null references companies,
  since timestamptz(3) not null
);
create index on "strayFiles" ("companyId");

-- Rows arrive in the order of time, so this costs a write next to nothing.
create index on outcomes using brin (at);
`;
