import { announce } from './announce';
import { recordColumns, sameCompany } from './recordColumns';

export default `
create table chats (${recordColumns},
  kind text not null,
  title text not null,
  pinned boolean not null,
  "activeAt" timestamptz(3) not null,
  circle text check ((circle is not null) = (kind = 'team')),
  "userIds" uuid[] not null,
  "creatorId" uuid references users,
  "customerId" uuid,
  "channelId" uuid,
  "externalId" text,
  contact jsonb,
  "itemId" uuid,
  "searchText" text not null default '',
  ${sameCompany('customerId', 'customers')},
  ${sameCompany('itemId', 'items')},
  unique ("channelId", "externalId")
);
create index on chats ("companyId", kind);
create index on chats ("companyId", pinned, "activeAt", id) where circle is null;
create unique index on chats ("companyId", "userIds") where circle = 'direct';

insert into chats (id, "companyId", version, "createdAt", "updatedAt",
  kind, title, pinned, "activeAt", circle, "userIds")
select overlay(id::text placing '8' from 15)::uuid, id, 1, now(), now(),
  'team', '', true, now(), 'deals', '{}'
from companies;
${announce('chat', 'chats')}

create table "chatMembers" (${recordColumns},
  "chatId" uuid not null,
  "userId" uuid not null references users,
  muted boolean not null,
  "readAt" timestamptz(3),
  ${sameCompany('chatId', 'chats')},
  unique ("userId", "chatId")
);

create table folders (${recordColumns},
  "userId" uuid not null references users,
  name text not null,
  "chatIds" uuid[] not null
);
create index on folders ("userId", "companyId");

create table messages (${recordColumns},
  "chatId" uuid not null,
  "authorId" uuid,
  "authorName" text not null,
  text text not null,
  attachments jsonb not null,
  "replyToId" uuid,
  quote jsonb,
  label text,
  "labelledAt" timestamptz(3),
  deals jsonb not null,
  "dealStep" jsonb,
  delivery text,
  "searchText" text,
  ${sameCompany('chatId', 'chats')}
);
create index on messages ("chatId", "createdAt", id);
create index on messages using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where "searchText" is not null;
create index on messages ("companyId", "createdAt", id)
  where "searchText" is not null;
`;
