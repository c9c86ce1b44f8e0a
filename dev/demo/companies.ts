import { newId } from '@unbolt/data/records/record';
import type { Actor } from '@unbolt/data/records/Work';
import type { Role } from '@unbolt/data/rights';
import type { Database } from '@unbolt/server/database/connect';
import { createCompany } from '@unbolt/server/features/companies/createCompany';
import { addMember } from '@unbolt/server/features/companies/members';

import { testLogin } from '../logins';
import { cars } from './cars';
import { DAYS_OF_TRADE, type DemoYard, TIME_ZONE } from './DemoYard';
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
  on: Date,
): Promise<Record<Role, Actor>> {
  const { companyId } = owner;
  const hire = (role: Role) =>
    database.transaction(transaction =>
      addMember(transaction, { ...testLogin(role), companyId }, on),
    );
  return {
    owner,
    manager: await hire('manager'),
    warehouse: await hire('warehouse'),
    sales: await hire('sales'),
  };
}

/** What invoices and receipts say about the seller. */
function planDetails(yard: DemoYard, owner: Actor): void {
  yard.plan(DAYS_OF_TRADE, 0, () =>
    yard.run(owner, 'saveCompany', {
      legalName: 'North Yard LLC',
      taxId: '2500000000',
      address: '13 Snegovaya Street, Vladivostok, 690074',
      phone: '+7 423 555-01-00',
      bankDetails: 'Harbour Bank, BIC 040500000\nAccount 40702810000000000001',
      warrantyText:
        'Engines and gearboxes: 30 days. Other parts: 14 days. Keep our tag and paint marks on the part, and bring this receipt.',
    }),
  );
}

/** The owner's second company: a counter with a few new parts and no cars. */
export function planShop(yard: DemoYard, shopkeeper: Actor): void {
  const { helpers } = yard.random;
  // The yard and the shop trade as one firm.
  for (const owner of [yard.staff.owner, shopkeeper]) planDetails(yard, owner);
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
