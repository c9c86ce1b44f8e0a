import { recordColumns, sameCompany } from './recordColumns';

export default `
create extension if not exists pg_trgm;

create table warehouses (${recordColumns},
  name text not null,
  lat double precision,
  lng double precision,
  "radiusM" integer not null,
  archived boolean not null
);
create index on warehouses ("companyId");

create table shelves (${recordColumns},
  "warehouseId" uuid not null,
  code text not null,
  archived boolean not null,
  "codeOrder" text collate "C" not null,
  "searchText" text collate "C" not null,
  unique (id, "warehouseId"),
  ${sameCompany('warehouseId', 'warehouses')}
);
create index on shelves ("companyId", "codeOrder", id);
create index on shelves ("warehouseId", "codeOrder", id);

create table donors (${recordColumns},
  number text not null,
  make text not null,
  model text not null,
  generation text not null,
  body text not null,
  engine text not null,
  year integer,
  plate text not null,
  vin text not null,
  color text not null,
  "paintCode" text not null,
  steering text,
  drive text,
  gearbox text,
  "mileageKm" integer,
  trim text not null,
  comment text not null,
  note text not null,
  "purchaseCost" bigint not null check ("purchaseCost" >= 0),
  "searchText" text collate "C" not null,
  unique ("companyId", number)
);
create index on donors ("companyId", "createdAt", id);

create table items (${recordColumns},
  status text not null
    check (status in ('in_stock', 'reserved', 'sold', 'written_off')),
  deleted boolean not null,
  "searchText" text collate "C" not null,
  article text not null,
  name text not null,
  "oemNumber" text not null,
  "crossNumbers" jsonb not null,
  maker text not null,
  marking text not null,
  condition text not null,
  side text,
  "frontRear" text,
  applicability jsonb not null,
  "donorId" uuid,
  car jsonb,
  "warehouseId" uuid not null,
  "shelfId" uuid,
  "shelfCode" text,
  "lastShelfId" uuid,
  price bigint not null check (price >= 0),
  cost bigint not null check (cost >= 0),
  "installPrice" bigint not null check ("installPrice" >= 0),
  "marketplacePrices" jsonb not null,
  "textBlock" text not null,
  "exportGroup" text not null,
  "dealId" uuid,
  "dealNumber" bigint,
  "articleOrder" text collate "C" not null,
  "nameOrder" text collate "C" not null,
  "shelfOrder" text collate "C" not null,
  check (("dealId" is not null) = (status in ('reserved', 'sold'))),
  check ("shelfId" is null or (status in ('in_stock', 'reserved') and not deleted)),
  foreign key ("shelfId", "warehouseId") references shelves (id, "warehouseId"),
  foreign key ("lastShelfId", "warehouseId") references shelves (id, "warehouseId"),
  ${sameCompany('warehouseId', 'warehouses')},
  ${sameCompany('donorId', 'donors')}
) with (fillfactor = 90);
-- All partial, so that a look-up by id can never be planned as a walk along one.
create index on items ("companyId", "createdAt", id) include (price) where not deleted;
create index on items ("companyId", "createdAt", id) where deleted;
create index on items ("companyId", "articleOrder", id) where not deleted;
create index on items ("companyId", "nameOrder", id) where not deleted;
create index on items ("companyId", "shelfOrder", id) where not deleted;
create index on items ("companyId", price, id) where not deleted;
create index on items ("companyId", status, "createdAt", id) where status <> 'in_stock';
create index on items ("companyId", "createdAt", id)
  where "shelfId" is null and status in ('in_stock', 'reserved') and not deleted;
create index on items ("companyId", condition) where condition <> 'used';
create index on items ("warehouseId") where not deleted;
create index on items ("donorId") where "donorId" is not null;
create index on items ("shelfId") where "shelfId" is not null;
-- Every search reads the whole pending list, so it is kept short.
create index on items using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where not deleted;
create index on items using gin ("searchText" gin_trgm_ops)
  with (fastupdate = off) where deleted;

-- Articles and shelf codes. A code without a record is printed on a blank tag.
create table codes (
  "companyId" uuid not null,
  key text collate "C" not null,
  "recordId" uuid,
  primary key (key, "companyId")
);
create index on codes ("recordId");

create table "itemNumbers" (
  "companyId" uuid not null,
  key text collate "C" not null,
  "itemId" uuid not null,
  primary key (key, "companyId", "itemId")
);
create index on "itemNumbers" ("itemId");

create table comments (${recordColumns},
  "itemId" uuid not null,
  "authorId" uuid not null references users,
  "authorName" text not null,
  text text not null,
  ${sameCompany('itemId', 'items')}
);
create index on comments ("itemId", "createdAt", id);
`;
