import { recordColumns, sameCompany } from './recordColumns';

export default `
create table calls (${recordColumns},
  direction text not null,
  outcome text not null,
  phone text not null,
  "phoneKey" text collate "C" not null,
  at timestamptz(3) not null,
  "durationS" integer,
  note text not null,
  "customerId" uuid,
  "customerName" text,
  "answeredBy" uuid references users,
  "answeredByName" text,
  "dealId" uuid,
  "dealNumber" bigint,
  "itemId" uuid,
  part jsonb,
  "isCallback" boolean not null,
  "followUp" text,
  "followedUpAt" timestamptz(3),
  recording jsonb,
  "channelId" uuid,
  "externalId" text,
  "phoneDigits" text collate "C" not null,
  "searchText" text collate "C" not null,
  check ((direction, outcome) in
    (('in', 'answered'), ('in', 'missed'), ('out', 'answered'), ('out', 'no_answer'))),
  unique ("companyId", "channelId", "externalId"),
  ${sameCompany('customerId', 'customers')},
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('itemId', 'items')}
);
create index on calls ("companyId", at, id);
create index on calls ("companyId", "phoneKey");
create index on calls ("customerId", at, id) where "customerId" is not null;
create index on calls using gin ("searchText" gin_trgm_ops, "phoneDigits" gin_trgm_ops)
  with (gin_pending_list_limit = 128);

create table deliveries (${recordColumns},
  "dealId" uuid not null,
  "dealNumber" bigint not null,
  "customerId" uuid,
  "customerName" text,
  carrier text not null,
  tracking text not null,
  "trackingKey" text collate "C" not null,
  address text not null,
  note text not null,
  status text not null,
  history jsonb not null,
  "searchText" text collate "C" not null,
  ${sameCompany('dealId', 'deals')},
  ${sameCompany('customerId', 'customers')}
);
create index on deliveries ("companyId", "createdAt", id);
create index on deliveries ("companyId", status, "createdAt", id);
create index on deliveries ("companyId", "dealNumber");
create index on deliveries ("companyId", "trackingKey");
create index on deliveries ("dealId");
create index on deliveries ("customerId") where "customerId" is not null;
create index on deliveries using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128);
`;
