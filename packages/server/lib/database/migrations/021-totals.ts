const inYard = `not deleted and status in ('in_stock', 'reserved')`;
const kinds = `"companyId", "warehouseId", status, deleted, condition, side, "frontRear", "exportGroup", "labelPrinted"`;

const sumsOf = (keys: string, rows: string) => `
  select ${keys}, sum(count), sum(value), sum(cost) from ${rows}
  group by ${keys} having sum(count) <> 0 or sum(value) <> 0 or sum(cost) <> 0`;

const counted = (items: string, sign: 1 | -1) => `
  select ${kinds}, ("createdAt" at time zone 'UTC')::date as day,
    ${sign} as count, ${sign} * price as value, ${sign} * cost as cost
  from ${items}`;

const addToTotals = (parts: string) => `
  insert into "stockTotals" ${sumsOf(kinds, `(${parts}) as parts`)};
  insert into "stockDays" ${sumsOf('"companyId", day', `(${parts}) as parts where ${inYard}`)};`;

const fold = (table: string, keys: string) => `
  with taken as (
    delete from "${table}" where ctid = any(array(
      select unnest(array_agg(ctid)) from "${table}" group by ${keys} having count(*) > 1
    )) returning *
  )
  insert into "${table}" ${sumsOf(keys, 'taken')};`;

export default `
-- A write only adds rows with its differences, so no two wait for each other. Readers sum them.
create table "stockTotals" (
  "companyId" uuid not null,
  "warehouseId" uuid not null,
  status text collate "C" not null,
  deleted boolean not null,
  condition text collate "C" not null,
  side text collate "C",
  "frontRear" text collate "C",
  "exportGroup" text not null,
  "labelPrinted" boolean not null,
  count integer not null,
  value bigint not null,
  cost bigint not null
);
create index on "stockTotals" ("companyId");

-- What is in the yard, by the UTC day on which its card was made.
create table "stockDays" (
  "companyId" uuid not null,
  day date not null,
  count integer not null,
  value bigint not null,
  cost bigint not null
);
create index on "stockDays" ("companyId");

create function total_stock() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    ${addToTotals(`${counted('added', 1)} union all ${counted('removed', -1)}`)}
  elsif tg_op = 'INSERT' then
    ${addToTotals(counted('added', 1))}
  else
    ${addToTotals(counted('removed', -1))}
  end if;
  return null;
end $$;

create trigger total_new after insert on items referencing new table as added
  for each statement execute function total_stock();
create trigger total_changed after update on items referencing new table as added old table as removed
  for each statement execute function total_stock();
create trigger total_gone after delete on items referencing old table as removed
  for each statement execute function total_stock();

-- Merges the rows of each key into one, and changes no sum.
create function fold_stock_totals() returns void language sql as $$
  ${fold('stockTotals', kinds)}
  ${fold('stockDays', '"companyId", day')}
$$;

${addToTotals(counted('items', 1))}

-- The totals do its work.
drop index if exists "items_companyId_createdAt_price_cost_idx";
create index items_unpriced on items ("companyId", "createdAt", id)
  where price = 0 or "marketplacePrices" @? '$.* ? (@ == 0)';

create index on donors using gin ("searchText" gin_trgm_ops) with (fastupdate = off);
create index on shelves using gin ("searchText" gin_trgm_ops) with (gin_pending_list_limit = 128);
create index on intakes ("donorId");
create index intakes_open on intakes ("companyId", "createdAt", id) where stage <> 'done';
create index on documents ("companyId", status, number);
create index customers_archived on customers ("companyId", "nameOrder", id) where archived;
`;
