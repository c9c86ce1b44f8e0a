import { recordColumns, sameCompany } from './recordColumns';

export default `
-- An address stays its company's for good, so a printed link never leads to another's.
create table "siteAddresses" (
  slug text collate "C" primary key,
  "companyId" uuid not null references companies
);

create table sites (${recordColumns},
  slug text not null,
  "hasCatalogue" boolean not null,
  "hasChat" boolean not null,
  unique ("companyId")
);

create table "kitOffers" (${recordColumns},
  "donorId" uuid not null,
  title text not null,
  description text not null,
  "itemIds" uuid[] not null,
  price bigint not null check (price > 0),
  published boolean not null,
  "showsCar" boolean not null,
  archived boolean not null,
  "searchText" text collate "C" not null,
  ${sameCompany('donorId', 'donors')}
);
create index on "kitOffers" ("companyId", archived, "createdAt", id);
create index on "kitOffers" ("companyId", id) where published and not archived;
create index on "kitOffers" ("donorId");

create table "kitRequests" (${recordColumns},
  "offerId" uuid not null,
  title text not null,
  car jsonb not null,
  parts jsonb not null,
  price bigint not null,
  name text not null,
  contact text not null,
  comment text not null,
  "takenByName" text,
  status text not null check (status in ('new', 'accepted', 'declined')),
  "dealId" uuid check (("dealId" is not null) = (status = 'accepted')),
  "dealNumber" bigint,
  "isNew" boolean not null,
  ${sameCompany('offerId', 'kitOffers')},
  ${sameCompany('dealId', 'deals')}
);
create index on "kitRequests" ("companyId", "isNew", "createdAt", id);
create index on "kitRequests" ("offerId");

create table "kitOrders" (${recordColumns},
  "requestId" uuid not null unique,
  "dealId" uuid not null,
  "dealNumber" bigint not null,
  title text not null,
  car jsonb not null,
  unique ("companyId", "dealNumber"),
  ${sameCompany('requestId', 'kitRequests')},
  ${sameCompany('dealId', 'deals')}
);
`;
