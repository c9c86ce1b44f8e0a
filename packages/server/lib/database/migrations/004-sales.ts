import { recordColumns, sameCompany } from './recordColumns';

const neverChanges = (table: string) => `
create trigger keep before update or delete on "${table}"
  for each statement execute function keep_ledger();`;

export default `
create function keep_ledger() returns trigger language plpgsql as $$
begin
  raise exception '% is a ledger: add a reversal instead', tg_table_name;
end $$;

create table desks (${recordColumns},
  name text not null,
  archived boolean not null
);
create index on desks ("companyId");

create table customers (${recordColumns},
  name text not null,
  phone text not null,
  email text not null,
  car text not null,
  note text not null,
  balance bigint not null check (balance >= 0),
  archived boolean not null,
  "searchText" text collate "C" not null
);
create index on customers ("companyId", "createdAt", id);

create table deals (${recordColumns},
  number bigint not null,
  "customerId" uuid,
  status text not null
    check (status in ('draft', 'reserved', 'paid', 'issued', 'refunded')),
  lines jsonb not null,
  total bigint not null check (total >= 0),
  "payMethod" text,
  history jsonb not null,
  "reservedUntil" timestamptz(3),
  "issuedOn" date,
  archived boolean not null,
  unique ("companyId", number),
  ${sameCompany('customerId', 'customers')}
) with (fillfactor = 85);
create index on deals ("companyId", status, number);
create index on deals ("companyId", "issuedOn") where "issuedOn" is not null;
create index on deals ("customerId", number) where "customerId" is not null;
alter table items add ${sameCompany('dealId', 'deals')};

create table documents (${recordColumns},
  number bigint not null,
  type text not null check (type in ('write_off', 'transfer', 'return')),
  lines jsonb not null,
  reason text not null,
  "toWarehouseId" uuid,
  "postedAt" timestamptz(3),
  "cancelledAt" timestamptz(3),
  unique ("companyId", number),
  ${sameCompany('toWarehouseId', 'warehouses')}
);

-- A row for each entry of deals.lines, so that lines can be constrained and joined.
create table "dealLines" (
  "companyId" uuid not null,
  "dealId" uuid not null,
  "itemId" uuid not null,
  price bigint not null,
  "isLive" boolean not null,
  primary key ("dealId", "itemId"),
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('itemId', 'items')}
);
create unique index one_live_line_per_item on "dealLines" ("itemId") where "isLive";

create table "cashEntries" (${recordColumns},
  direction text not null check (direction in ('in', 'out')),
  amount bigint not null,
  method text not null check (method in ('cash', 'bank', 'acquiring')),
  "deskId" uuid not null,
  source text not null,
  note text not null,
  "dealId" uuid,
  "customerId" uuid,
  "reversesId" uuid,
  "authorId" uuid not null,
  at timestamptz(3) not null,
  day date not null,
  check (case when "reversesId" is null then amount >= 0 else amount <= 0 end),
  ${sameCompany('deskId', 'desks')},
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('customerId', 'customers')},
  ${sameCompany('reversesId', 'cashEntries')}
);
create index on "cashEntries" ("companyId", day, at, id);
create unique index on "cashEntries" ("reversesId") where "reversesId" is not null;
${neverChanges('cashEntries')}

create table "balanceEntries" (${recordColumns},
  "customerId" uuid not null,
  amount bigint not null,
  source text not null,
  "dealId" uuid,
  "cashEntryId" uuid,
  "authorId" uuid not null,
  ${sameCompany('customerId', 'customers')},
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('cashEntryId', 'cashEntries')}
);
create index on "balanceEntries" ("customerId", "createdAt", id);
${neverChanges('balanceEntries')}

create table "revenueEntries" (${recordColumns},
  "dealId" uuid not null,
  "itemId" uuid not null,
  "clerkId" uuid not null,
  amount bigint not null,
  day date not null,
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('itemId', 'items')}
);
create index on "revenueEntries" ("companyId", day) include (amount);
${neverChanges('revenueEntries')}
`;
