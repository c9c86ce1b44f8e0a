import { announce } from './announce';

export default `
alter table members
  add version integer not null default 1,
  add "createdAt" timestamptz(3) not null default now(),
  add "updatedAt" timestamptz(3) not null default now();
${announce('member', 'members')}

alter table "signInAttempts" rename to "rateLimits";
`;
