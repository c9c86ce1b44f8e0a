import type { Database } from '@unbolt/server/database/connect';
import { findUser } from '@unbolt/server/features/auth/users';
import { importLocalFile } from '@unbolt/server/features/imports/importLocalFile';
import type { MediaStore } from '@unbolt/server/media/MediaStore';

import { testLogin } from '../logins';
import { planCalls } from './calls';
import { planCashBook } from './cash';
import { planChannels } from './channels';
import { planChats } from './chats';
import { planComments } from './comments';
import { foundCompany, hireStaff, planShop } from './companies';
import { planCustomers } from './customers';
import { planDeals } from './deals';
import { planDeliveries } from './deliveries';
import { DAY_MS, DAYS_OF_TRADE, DemoYard } from './DemoYard';
import { planDocuments } from './documents';
import { planDonors } from './donors';
import { planFeeds } from './feeds';
import { planInvitations } from './invitations';
import { planItemEdits } from './items';
import { planRefunds } from './refunds';
import { planStocktakes } from './stocktakes';
import { planStorefront } from './storefront';
import { planTasks } from './tasks';
import { planShifts } from './time';
import { planWarehouses } from './warehouses';

const features = [
  planWarehouses,
  planDonors,
  planItemEdits,
  planComments,
  planDeals,
  planCustomers,
  planRefunds,
  planCashBook,
  planDocuments,
  planStocktakes,
  planInvitations,
  planChats,
  planChannels,
  planTasks,
  planShifts,
  planCalls,
  planDeliveries,
  planStorefront,
  planFeeds,
];

async function loadDemoYard(
  database: Database,
  media: MediaStore,
  secretKey: string,
): Promise<void> {
  const now = new Date();
  const founded = new Date(now.getTime() - (DAYS_OF_TRADE + 7) * DAY_MS);
  const owner = await foundCompany(database, 'North Yard', founded);
  const yard = new DemoYard(
    database,
    media,
    secretKey,
    await hireStaff(database, owner, founded),
    now,
  );
  for (const plan of features) plan(yard);
  planShop(yard, await foundCompany(database, 'Harbour Parts', founded));
  await yard.play();
  const oldCustomers = `${import.meta.dirname}/customers-from-old-system.csv`;
  await importLocalFile(database, owner.companyId, oldCustomers, {});
}

/** All its commands share one transaction, so a load that is cut short leaves nothing. */
export async function loadDemoYardOnce(
  database: Database,
  media: MediaStore,
  secretKey: string,
): Promise<void> {
  if (await findUser(database.sql, testLogin('owner').login)) return;
  await database.transaction(transaction =>
    loadDemoYard(
      {
        ...database,
        sql: transaction.sql,
        transaction: run => run(transaction),
      },
      media,
      secretKey,
    ),
  );
}
