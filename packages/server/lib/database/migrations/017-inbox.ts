import { sameCompany } from './recordColumns';

export default `
alter table chats
  add "customerName" text,
  add "isUnproven" boolean not null default false,
  add part jsonb;
create index on chats ("companyId", kind, pinned, "activeAt", id) where circle is null;
create index on chats ("customerId") where "customerId" is not null;
create index on chats using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where circle is null;

create index on messages using gin ("searchText" gin_trgm_ops)
  with (gin_pending_list_limit = 128) where "authorId" is null;
create index on messages ("companyId", "createdAt") where "authorId" is null;

-- A row for each customer's chat that a member has yet to read, so that
-- counting and listing them never passes over the chats that were read.
create table "unreadChats" (
  "companyId" uuid not null,
  "memberId" uuid not null,
  "chatId" uuid not null,
  "readAt" timestamptz(3) not null,
  "writtenAt" timestamptz(3) not null,
  primary key ("memberId", "chatId"),
  ${sameCompany('chatId', 'chats')}
);

create function note_unread() returns trigger language plpgsql as $$
begin
  insert into "unreadChats" as unread
  select new."companyId", members.id, new."chatId",
    new."createdAt" - interval '1 millisecond', new."createdAt"
  from members
  where exists (select from chats where id = new."chatId" and circle is null)
    and "companyId" = new."companyId" and "userId" is distinct from new."authorId"
    and role <> 'warehouse' and "removedAt" is null
    and not exists (
      select from "chatMembers" own
      where own."userId" = members."userId" and own."chatId" = new."chatId"
        and own."readAt" >= new."createdAt"
    )
  on conflict ("memberId", "chatId") do update set
    "readAt" = least(unread."readAt", excluded."readAt"),
    "writtenAt" = greatest(unread."writtenAt", excluded."writtenAt");
  return null;
end $$;
create trigger note_unread after insert on messages for each row
  when (new."dealStep" is null) execute function note_unread();

create function note_read() returns trigger language plpgsql as $$
begin
  -- Waits for a message that is being written, which may be older than the mark.
  perform from chats where id = new."chatId" and circle is null for share;
  delete from "unreadChats"
  where "chatId" = new."chatId" and "writtenAt" <= new."readAt" and "memberId" = (
    select id from members where "userId" = new."userId" and "companyId" = new."companyId"
  );
  return null;
end $$;
create trigger note_read after insert or update on "chatMembers" for each row
  execute function note_read();
`;
