import { recordColumns } from './recordColumns';

export default `
create table attachments (${recordColumns},
  "userId" uuid not null references users,
  type text not null,
  name text not null,
  "mediaType" text not null,
  bytes bigint not null,
  width integer,
  height integer,
  "durationS" double precision,
  "hasThumbnail" boolean not null
);
`;
