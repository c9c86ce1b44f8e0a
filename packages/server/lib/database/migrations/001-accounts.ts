export default `
create table companies (
  id uuid primary key,
  "companyId" uuid not null unique check ("companyId" = id),
  version integer not null,
  "createdAt" timestamptz(3) not null,
  "updatedAt" timestamptz(3) not null,
  name text not null,
  "legalName" text not null,
  address text not null,
  phone text not null,
  "taxId" text not null,
  "bankDetails" text not null,
  "warrantyText" text not null,
  "timeZone" text not null,
  currency text not null,
  "enabledSections" text[] not null
);

create table users (
  id uuid primary key,
  name text not null,
  email text unique,
  phone text unique,
  "passwordHash" text not null,
  check (email is not null or phone is not null)
);
create index on users (right(phone, 6));

create table members (
  id uuid primary key,
  "companyId" uuid not null references companies,
  "userId" uuid not null references users,
  role text not null check (role in ('owner', 'manager', 'warehouse', 'sales')),
  name text not null,
  "removedAt" timestamptz(3),
  unique ("userId", "companyId")
);
create index on members ("companyId");

create table sessions (
  id uuid primary key,
  "userId" uuid not null references users,
  generation integer not null default 1,
  "receivedGeneration" integer not null default 0,
  "createdAt" timestamptz(3) not null,
  "rotatedAt" timestamptz(3) not null
);
create index on sessions ("userId");

create table "signInAttempts" (
  key text primary key,
  count integer not null,
  "resetsAt" timestamptz(3) not null
);
create index on "signInAttempts" ("resetsAt");

-- Servers cache who may do what. Whatever changes that tells them all.
create function announce_access() returns trigger language plpgsql as $$
begin
  perform pg_notify('access', to_jsonb(coalesce(new, old)) ->> tg_argv[0]);
  return null;
end $$;
create trigger announce after update on companies
  for each row execute function announce_access('id');
create trigger announce after update on users
  for each row execute function announce_access('id');
create trigger announce after insert or update or delete on members
  for each row execute function announce_access('userId');
create trigger announce after delete on sessions
  for each row execute function announce_access('userId');
`;
