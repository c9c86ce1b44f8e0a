export default `
create table counters (
  "companyId" uuid not null,
  name text not null,
  value bigint not null,
  primary key ("companyId", name)
) with (fillfactor = 20);

-- One row per record, at the position of its latest change. So the feed never
-- needs pruning, and reading it from the start is a full download.
create table changes (
  "companyId" uuid not null,
  kind text not null,
  id uuid not null,
  position bigint not null,
  primary key (id, kind)
);
create index on changes ("companyId", position);

create table history (
  "companyId" uuid not null,
  kind text not null,
  "recordId" uuid not null,
  version integer not null,
  action text not null,
  changes jsonb not null,
  "userId" uuid not null,
  "deviceId" text,
  at timestamptz(3) not null,
  primary key ("recordId", kind, version)
);

create table outcomes (
  "companyId" uuid not null,
  "userId" uuid not null,
  key text collate "C" not null,
  fingerprint text not null,
  status smallint not null,
  body json not null,
  at timestamptz(3) not null,
  constraint outcome_key primary key (key, "userId", "companyId")
);
`;
