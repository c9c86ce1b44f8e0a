import { recordColumns } from './recordColumns';

export default `
create table feeds (${recordColumns},
  marketplace text not null,
  "exportGroup" text,
  paused boolean not null,
  address text not null,
  "sparePartType" text not null,
  tags jsonb not null,
  "partUrl" text not null,
  "linkNumber" integer not null
);
create index on feeds ("companyId", "createdAt", id);

create index on items ("companyId", "exportGroup", "createdAt", id)
  where not deleted and "exportGroup" <> '';
`;
