import { requireForwards } from '@unbolt/data/cash/period';
import { dayOf } from '@unbolt/data/days';
import { pointsFor } from '@unbolt/data/intakes/points';
import type { Intake } from '@unbolt/data/intakes/schema';
import { summaryOf } from '@unbolt/data/intakes/summary';
import type { Item } from '@unbolt/data/items/schema';
import { isInYard } from '@unbolt/data/items/state';
import { sum } from '@unbolt/data/money';
import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';
import { can } from '@unbolt/data/rights';
import { sortBy } from '@unbolt/data/search/smallLists';
import {
  commonNames,
  suggestedParts,
} from '@unbolt/data/suggestions/suggestedParts';

import { pageOf } from './lists';
import type { MemoryStorage } from './MemoryStorage';
import type { Reads } from './Reads';

const partsOf = (storage: MemoryStorage, intakeId: string) =>
  storage.all('item', { intakeId, deleted: false });

const summary = (storage: MemoryStorage, intake: Intake) =>
  summaryOf(
    intake,
    storage.get('donor', intake.donorId),
    partsOf(storage, intake.id).map(item => ({
      id: item.id,
      points: pointsFor(item),
    })),
  );

function withSale(storage: MemoryStorage, item: Item) {
  const entry =
    item.status === 'sold'
      ? storage.all('revenueEntry', { itemId: item.id }).at(-1)
      : undefined;
  return {
    ...item,
    sale: entry && { price: entry.amount, order: entry.createdAt + entry.id },
  };
}

export const warehouseReads: Reads = {
  getStocktake: (storage, { id }) => storage.get('stocktake', id),
  listStocktakes: (storage, { limit, cursor, ...filter }) =>
    pageOf(storage.all('stocktake', filter).reverse(), { limit, cursor }),
  getShelfStocktake(storage, { id }) {
    const stocktakeId = storage.get('shelf', id).stocktakeId ?? '';
    return {
      stocktake: storage.find('stocktake', stocktakeId),
      scans: storage.all('scan', { stocktakeId, undone: false }),
    };
  },

  getIntake: (storage, { id }) => summary(storage, storage.get('intake', id)),
  listIntakes(storage, { donorId, open, mine, ...paging }, { member }) {
    const intakes = storage
      .all('intake', { donorId, userId: mine ? member.userId : undefined })
      .filter(({ stage }) => !open || stage !== 'done')
      .map(intake => summary(storage, intake));
    return pageOf(intakes.reverse(), paging);
  },
  listIntakeItems: (storage, { id, ...paging }) =>
    pageOf(partsOf(storage, id).reverse(), paging),
  listPoints(storage, { from, to }, { member, members }) {
    requireForwards({ from, to });
    const workers = (can(member, 'intake.manage') ? members : [member]).flatMap(
      ({ userId, name }) => {
        const items = storage
          .all('item', { takenInBy: userId, deleted: false })
          .filter(item => {
            const day = dayOf(item.createdAt, member.timeZone);
            return day >= from && day <= to;
          });
        const points = sum(items.map(pointsFor));
        return points > 0 ? { userId, name, items: items.length, points } : [];
      },
    );
    return { data: sortBy(workers, worker => -worker.points) };
  },

  listSuggestedParts(storage, { id }) {
    const items = storage.all('item').map(item => withSale(storage, item));
    return { data: suggestedParts(storage.get('donor', id), items.reverse()) };
  },
  listPartNames: storage => ({
    names: commonNames(
      storage.all('item', { deleted: false }).map(item => item.name),
    ),
  }),

  getLabelBatch: (storage, { id }) => storage.get('labelBatch', id),
  countUnprinted: storage => ({
    count: storage.all('item', { labelPrinted: false }).filter(isInYard).length,
  }),

  getPhotoGrant: (_storage, _input, { member, now }) => ({
    grant: member.companyId,
    expiresAt: new Date(+now + GRANT_PERIOD_MS).toISOString(),
  }),
};
