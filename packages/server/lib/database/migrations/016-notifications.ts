import { recordColumns } from './recordColumns';

export default `
create table "notificationSettings" (${recordColumns},
  "userId" uuid not null references users,
  topics text[] not null,
  unique ("userId", "companyId")
);
`;
