import { recordColumns, sameCompany } from './recordColumns';

export default `
alter table donors add photos jsonb not null default '[]';

-- "intakeId" has no foreign key: a queued part may arrive without its intake.
alter table items
  add photos jsonb not null default '[]',
  add "intakeId" uuid,
  add "takenInBy" uuid,
  add "labelPrinted" boolean not null default false;
create index on items ("intakeId", "createdAt", id) where "intakeId" is not null;
create index on items ("companyId", "createdAt")
  where not "labelPrinted" and not deleted and status in ('in_stock', 'reserved');

create table intakes (${recordColumns},
  "donorId" uuid not null,
  stage text not null,
  "warehouseId" uuid not null,
  "shelfId" uuid,
  "userId" uuid not null references users,
  "userName" text not null,
  foreign key ("shelfId", "warehouseId") references shelves (id, "warehouseId"),
  ${sameCompany('warehouseId', 'warehouses')},
  ${sameCompany('donorId', 'donors')}
);
create index on intakes ("companyId", "createdAt", id);

create table "labelBatches" (${recordColumns},
  "itemIds" jsonb not null,
  "shelfIds" jsonb not null,
  tags jsonb not null
);
alter table codes add "labelBatchId" uuid;

create table stocktakes (${recordColumns},
  "shelfId" uuid not null,
  "shelfCode" text not null,
  "warehouseId" uuid not null,
  status text not null check (status in ('open', 'closed')),
  "workerNames" jsonb not null,
  "closedAt" timestamptz(3),
  scanned jsonb not null,
  shortages jsonb not null,
  surpluses jsonb not null,
  "unknownCodes" jsonb not null,
  "movedItemIds" jsonb not null,
  "writeOffId" uuid,
  ${sameCompany('shelfId', 'shelves')},
  ${sameCompany('writeOffId', 'documents')}
);
create index on stocktakes ("companyId", "createdAt", id);
create index on stocktakes ("shelfId", "createdAt", id);
create unique index one_open_stocktake_per_shelf on stocktakes ("shelfId") where status = 'open';

alter table shelves
  add "countedAt" timestamptz(3),
  add "stocktakeId" uuid,
  add ${sameCompany('stocktakeId', 'stocktakes')};

create table scans (${recordColumns},
  "stocktakeId" uuid not null,
  code text not null,
  key text collate "C" not null,
  "itemId" uuid,
  seen text not null,
  undone boolean not null,
  "authorName" text not null,
  unique ("stocktakeId", key),
  ${sameCompany('stocktakeId', 'stocktakes')},
  ${sameCompany('itemId', 'items')}
);
`;
