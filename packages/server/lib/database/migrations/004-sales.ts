import { recordColumns, sameCompany } from './recordColumns';

const neverChanges = (table: string) => `
create trigger keep before update or delete on "${table}"
  for each statement execute function keep_ledger();`;

const addSales = `do update set
    revenue = kept.revenue + excluded.revenue, parts = kept.parts + excluded.parts`;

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
  "nameOrder" text collate "C" not null,
  "phoneDigits" text collate "C" not null,
  "searchText" text collate "C" not null
);
create index on customers ("companyId", "nameOrder", id);
create index on customers using gin ("searchText" gin_trgm_ops, "phoneDigits" gin_trgm_ops)
  with (gin_pending_list_limit = 128);

create table deals (${recordColumns},
  number bigint not null,
  "customerId" uuid,
  "customerName" text,
  status text not null
    check (status in ('draft', 'reserved', 'paid', 'issued', 'refunded')),
  lines jsonb not null,
  total bigint not null check (total >= 0),
  "payMethod" text,
  history jsonb not null,
  "undoneSteps" jsonb not null,
  returns jsonb not null,
  "refundDue" bigint not null check ("refundDue" >= 0),
  "reservedUntil" timestamptz(3),
  "issuedOn" date,
  archived boolean not null,
  "searchText" text collate "C" not null,
  unique ("companyId", number),
  ${sameCompany('customerId', 'customers')}
) with (fillfactor = 85);
create index on deals ("companyId", status, number);
create index on deals ("companyId", "issuedOn") where "issuedOn" is not null;
create index on deals ("customerId", number) where "customerId" is not null;
create index on deals ("companyId", number) where "refundDue" > 0;
create index on deals ("companyId", number) where archived;
create index on deals using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128);
alter table items add ${sameCompany('dealId', 'deals')};

create table documents (${recordColumns},
  number bigint not null,
  type text not null check (type in ('write_off', 'transfer', 'return')),
  status text not null check (status in ('draft', 'posted', 'cancelled')),
  lines jsonb not null,
  reason text not null,
  "toWarehouseId" uuid,
  "authorName" text not null,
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
  "customerVersion" integer not null,
  amount bigint not null,
  "balanceAfter" bigint not null,
  source text not null,
  note text not null,
  "dealId" uuid,
  "dealNumber" bigint,
  "cashEntryId" uuid,
  "reversesId" uuid unique,
  "authorId" uuid not null,
  "authorName" text not null,
  unique ("customerId", "customerVersion"),
  ${sameCompany('reversesId', 'balanceEntries')},
  ${sameCompany('customerId', 'customers')},
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('cashEntryId', 'cashEntries')}
);
${neverChanges('balanceEntries')}

create table "revenueEntries" (${recordColumns},
  "dealId" uuid not null,
  "dealNumber" bigint not null,
  "itemId" uuid not null,
  "clerkId" uuid not null,
  quantity smallint not null check (quantity in (1, -1)),
  amount bigint not null,
  day date not null,
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('itemId', 'items')}
);
create index on "revenueEntries" ("companyId", day)
  include ("dealId", "dealNumber", "clerkId");
create index on "revenueEntries" ("dealId");
${neverChanges('revenueEntries')}

-- Stock figures are read from this index alone.
create index on items ("companyId", "createdAt") include (price, cost)
  where not deleted and status in ('in_stock', 'reserved');

-- Running totals of the ledgers, so that figures cost the same in a big yard.
create table "cashDays" (
  "companyId" uuid not null,
  day date not null,
  "deskId" uuid not null,
  method text not null,
  income bigint not null,
  expense bigint not null,
  payments integer not null,
  primary key ("companyId", day, "deskId", method)
) with (fillfactor = 70);

create function total_cash() returns trigger language plpgsql as $$
begin
  insert into "cashDays" as kept
  select "companyId", day, "deskId", method,
    sum(case direction when 'in' then amount else 0 end),
    sum(case direction when 'out' then amount else 0 end),
    sum(case when direction = 'out' then 0 when "reversesId" is null then 1 else -1 end)
  from added group by 1, 2, 3, 4
  on conflict ("companyId", day, "deskId", method) do update set
    income = kept.income + excluded.income,
    expense = kept.expense + excluded.expense,
    payments = kept.payments + excluded.payments;
  return null;
end $$;
create trigger total after insert on "cashEntries" referencing new table as added
  for each statement execute function total_cash();

create table "revenueDays" (
  "companyId" uuid not null,
  day date not null,
  "clerkId" uuid not null,
  revenue bigint not null,
  parts integer not null,
  primary key ("companyId", day, "clerkId")
) with (fillfactor = 70);

create table "donorSales" (
  "donorId" uuid primary key,
  "companyId" uuid not null,
  revenue bigint not null,
  parts integer not null
) with (fillfactor = 70);

create function total_revenue() returns trigger language plpgsql as $$
begin
  insert into "revenueDays" as kept
  select "companyId", day, "clerkId", sum(amount), sum(quantity)
  from added group by 1, 2, 3
  on conflict ("companyId", day, "clerkId") ${addSales};

  insert into "donorSales" as kept
  select "donorId", "companyId", sum(amount), sum(quantity)
  from (
    select *, (select "donorId" from items where id = "itemId") from added
  ) as sold
  where "donorId" is not null group by 1, 2 order by 1
  on conflict ("donorId") ${addSales};
  return null;
end $$;
create trigger total after insert on "revenueEntries" referencing new table as added
  for each statement execute function total_revenue();

-- A sold part that is put under another donor takes its revenue along.
create function move_donor_sale() returns trigger language plpgsql as $$
begin
  insert into "donorSales" as kept
  select donor, "companyId", price * quantity, quantity
  from "dealLines",
    (values (old."donorId", -1), (new."donorId", 1)) as moves (donor, quantity)
  where "itemId" = new.id and "isLive" and donor is not null order by 1
  on conflict ("donorId") ${addSales};
  return null;
end $$;
create trigger move_sale after update on items for each row
  when (new.status = 'sold' and old."donorId" is distinct from new."donorId")
  execute function move_donor_sale();
`;
