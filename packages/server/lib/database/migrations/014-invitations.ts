import { recordColumns } from './recordColumns';

export default `
create table invitations (
  ${recordColumns},
  role text not null check (role in ('owner', 'manager', 'warehouse', 'sales')),
  name text not null,
  "makerId" uuid not null,
  "makerName" text not null,
  "expiresAt" timestamptz(3) not null,
  foreign key ("makerId", "companyId") references members ("userId", "companyId")
);
create index on invitations ("companyId");

create table "passwordResets" (
  "userId" uuid primary key references users,
  id uuid not null unique,
  "managerId" uuid references members,
  "expiresAt" timestamptz(3) not null
);

create table "setupLinks" (id uuid primary key);
create unique index one_setup_link on "setupLinks" ((true));

-- Until now only the operator could make an account.
alter table users add "isVouchedFor" boolean not null default true;
alter table users alter "isVouchedFor" drop default;

alter table sessions
  add "deviceName" text not null default '',
  add "isPhone" boolean not null default false;
`;
