import { recordColumns, sameCompany } from './recordColumns';

export default `
alter table items
  add "isImported" boolean not null default false,
  add "sharedCode" text;
create index on items ("sharedCode") where "sharedCode" is not null;
-- Today's new parts are counted without a walk over today's import.
create index on items ("companyId", "createdAt") where not deleted and not "isImported";

create table imports (${recordColumns},
  "fileName" text not null,
  "hasFile" boolean not null,
  "userId" uuid not null references users,
  status text not null,
  round integer not null,
  "startedAt" timestamptz(3),
  choices jsonb not null,
  layout jsonb,
  "totalRows" integer,
  tally jsonb not null,
  "photosFetched" integer not null,
  "photosFailed" integer not null,
  failure jsonb
);
create index on imports ("companyId", "createdAt", id);
create unique index on imports ("companyId") where status = 'running';
create index on imports (id) where "hasFile" or status in ('running', 'fetching');

-- A row for each committed batch. The stage is a check's round, or 0 for the import itself.
create table "importBatches" (
  "companyId" uuid not null,
  "importId" uuid not null,
  stage integer not null,
  number integer not null,
  notes jsonb not null,
  primary key ("importId", stage, number),
  ${sameCompany('importId', 'imports')}
);

-- What the last import knew of a card, a donor or a customer, and its photo links.
create table "importedRows" (
  "recordId" uuid primary key,
  "companyId" uuid not null,
  "importId" uuid not null,
  "rowNumber" integer not null,
  digest text not null,
  "cardIds" jsonb not null,
  fetched jsonb not null,
  waiting jsonb not null,
  failures jsonb not null,
  "triedInRound" integer not null
);
-- Analysing lists of links takes seconds, and no plan depends on them.
alter table "importedRows"
  alter digest set statistics 0, alter "cardIds" set statistics 0,
  alter fetched set statistics 0, alter waiting set statistics 0;
create index on "importedRows" ("importId", "triedInRound", "rowNumber") where waiting <> '[]';
`;
