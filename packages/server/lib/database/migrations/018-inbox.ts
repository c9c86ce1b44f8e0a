export default `
alter table chats
  add "customerName" text,
  add "isUnproven" boolean not null default false,
  add part jsonb;
create index on chats ("companyId", kind, pinned, "activeAt", id) where circle is null;
create index on chats ("customerId") where "customerId" is not null;
create index on chats using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where circle is null;

create index on "chatMembers" ("userId") include ("chatId", "readAt");

create index on messages using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where "authorId" is null;
create index on messages ("companyId", "createdAt") where "authorId" is null;
`;
