import type { Role } from '@unbolt/data/rights';

export interface TestLogin {
  role: Role;
  name: string;
  login: string;
  password: string;
}

const people: Record<Role, Pick<TestLogin, 'name' | 'login'>> = {
  owner: { name: 'Olga Sokolova', login: 'owner@example.com' },
  manager: { name: 'Maxim Orlov', login: 'manager@example.com' },
  warehouse: { name: 'Viktor Kim', login: '+7 914 555-01-02' },
  sales: { name: 'Anna Belova', login: 'sales@example.com' },
};

export const testLogin = (role: Role): TestLogin => ({
  role,
  ...people[role],
  password: 'north-yard',
});

export const testLogins = (Object.keys(people) as Role[]).map(testLogin);
