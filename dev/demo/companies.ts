import { newId } from '@unbolt/data/records/record';
import type { Actor } from '@unbolt/data/records/Work';
import type { Role } from '@unbolt/data/rights';
import type { Database } from '@unbolt/server/database/connect';
import { createCompany } from '@unbolt/server/features/companies/createCompany';
import { addMember } from '@unbolt/server/features/companies/members';

import { testLogin } from '../logins';
import { cars } from './cars';
import { type DemoYard, TIME_ZONE } from './DemoYard';
import { inventPart } from './invent';
import { partTypes } from './partTypes';

export const foundCompany = (database: Database, name: string, on: Date) =>
  createCompany(
    database,
    { name, timeZone: TIME_ZONE, currency: 'RUB', owner: testLogin('owner') },
    on,
  );

export async function hireStaff(
  database: Database,
  owner: Actor,
): Promise<Record<Role, Actor>> {
  const { companyId } = owner;
  const hire = (role: Role) =>
    database.transaction(transaction =>
      addMember(transaction, { ...testLogin(role), companyId }),
    );
  return {
    owner,
    manager: await hire('manager'),
    warehouse: await hire('warehouse'),
    sales: await hire('sales'),
  };
}

/** The owner's second company: a counter with a few new parts and no cars. */
export function planShop(yard: DemoYard, shopkeeper: Actor): void {
  const { helpers } = yard.random;
  yard.plan(7, 0.5, async () => {
    const supplied = partTypes.filter(type => type.supplier);
    for (const type of helpers.arrayElements(supplied, 12)) {
      await yard.run(shopkeeper, 'saveItem', {
        id: newId(),
        ...inventPart(yard.random, helpers.arrayElement(cars), type),
        condition: 'new',
        textBlock: 'New, in the maker’s box.',
      });
    }
  });
}
