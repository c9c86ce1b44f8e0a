import { recordColumns, sameCompany } from './recordColumns';

export default `
create table channels (${recordColumns},
  kind text not null,
  name text not null,
  archived boolean not null,
  "connectedAt" timestamptz(3),
  "receiveFault" jsonb,
  "sendFault" jsonb
);
create index on channels ("companyId", "createdAt", id);
create index on channels (kind) where not archived;

create table "channelSettings" (
  "channelId" uuid primary key,
  "companyId" uuid not null,
  "sealedSecret" text not null,
  "providerUrl" text not null,
  mailbox jsonb,
  "inboxPosition" jsonb,
  ${sameCompany('channelId', 'channels')}
);

create table "channelEvents" (
  "channelId" uuid not null,
  id text not null,
  "companyId" uuid not null,
  at timestamptz(3) not null,
  primary key ("channelId", id),
  ${sameCompany('channelId', 'channels')}
);
create index on "channelEvents" ("channelId", at);

alter table chats add ${sameCompany('channelId', 'channels')};
create unique index on chats ("companyId", "externalId")
  where "channelId" is null and "externalId" is not null;

alter table messages
  add "channelId" uuid,
  add "externalId" text,
  add "deliveryFault" jsonb,
  add "earlierText" text,
  add omission text;
create unique index on messages ("externalId", "chatId") where "externalId" is not null;
create index on messages (delivery, "channelId", "createdAt", id) where delivery is not null;

create index on customers ("companyId", lower(email));
`;
