import { recordColumns } from './recordColumns';

export default `
create table tasks (${recordColumns},
  title text not null,
  note text not null,
  status text not null,
  "assigneeId" uuid references users,
  due date,
  "dueOrder" date not null,
  "authorId" uuid not null,
  "authorName" text not null,
  "assignedById" uuid,
  "assignedByName" text,
  "assignedAt" timestamptz(3),
  "finishedById" uuid,
  "finishedByName" text,
  "finishedAt" timestamptz(3) check (("finishedAt" is not null) = (status = 'done'))
);
create index on tasks ("companyId", status, "dueOrder", id);
create index on tasks ("companyId", status, "finishedAt", id);
create index on tasks ("assigneeId", "companyId", status, "finishedAt", id);
`;
