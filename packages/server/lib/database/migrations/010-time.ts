import { recordColumns, sameCompany } from './recordColumns';

export default `
create table "timeMarks" (${recordColumns},
  "userId" uuid not null references users,
  "userName" text not null,
  type text not null,
  at timestamptz(3) not null,
  "shiftId" uuid not null,
  day date not null,
  lat double precision,
  lng double precision,
  "warehouseName" text,
  "distanceM" integer,
  offsite boolean not null,
  manual boolean not null,
  state text not null,
  "rejectReason" text check (("rejectReason" is not null) = (state = 'rejected')),
  "reviewDueAt" timestamptz(3),
  "reviewedById" uuid,
  "reviewedByName" text,
  "reviewedAt" timestamptz(3),
  ${sameCompany('shiftId', 'timeMarks')}
);
create unique index on "timeMarks" ("shiftId", type) where state <> 'rejected';
create index on "timeMarks" ("shiftId");
create index on "timeMarks" ("companyId", day, at, id);
create index on "timeMarks" ("userId", "companyId", day, at, id);
create index on "timeMarks" ("companyId", "reviewDueAt") where "reviewDueAt" is not null;
`;
