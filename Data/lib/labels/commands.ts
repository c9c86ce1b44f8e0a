import { stockStatuses } from '../items/schema';
import { refuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { naturalOrder } from '../search/folding';
import { compareKeys } from '../search/itemIndex';
import type { labelRoutes, LabelSource } from './routes';
import { countLabels, type LabelBatch, MAX_LABELS } from './schema';

const idsOf = (records: readonly { id: string }[]) =>
  records.map(({ id }) => id);

const idsByCode = <Row extends { id: string }>(
  rows: Row[],
  codeOf: (row: Row) => string,
) =>
  idsOf(
    rows
      .map(row => ({ id: row.id, key: naturalOrder(codeOf(row)) }))
      .sort((a, b) => compareKeys(a.key, b.key)),
  );

async function choose(
  work: Work,
  source: LabelSource,
): Promise<Partial<LabelBatch>> {
  switch (source.of) {
    case 'items':
      return {
        itemIds: idsOf(await work.loadMany('item', source.itemIds, 'none')),
      };
    case 'intake': {
      const { id } = await work.load('intake', source.intakeId, 'none');
      return {
        itemIds: idsOf(
          await work.findAll('item', { intakeId: id, deleted: false }, 'none'),
        ),
      };
    }
    case 'unprinted': {
      const items = await work.storage.select(
        'item',
        { labelPrinted: false, deleted: false, status: stockStatuses },
        { lock: 'none', limit: MAX_LABELS },
      );
      return { itemIds: idsByCode(items, item => item.article) };
    }
    case 'shelves':
      return {
        shelfIds: idsOf(await work.loadMany('shelf', source.shelfIds, 'none')),
      };
    case 'warehouse': {
      const { id } = await work.load('warehouse', source.warehouseId, 'none');
      const shelves = await work.findAll(
        'shelf',
        { warehouseId: id, archived: false },
        'none',
      );
      return { shelfIds: idsByCode(shelves, shelf => shelf.code) };
    }
    case 'tags':
      return { tags: await work.storage.nextArticles(source.count) };
  }
}

export const labelCommands: CommandsFor<typeof labelRoutes> = {
  async makeLabelBatch(work, { id, source }) {
    if (await work.loadForEdit('labelBatch', id)) {
      refuseFields({ field: 'source', code: 'read_only' });
    }
    const {
      itemIds = [],
      shelfIds = [],
      tags = [],
    } = await choose(work, source);
    const count = countLabels({ itemIds, shelfIds, tags });
    if (count === 0) refuse('no_labels');
    if (count > MAX_LABELS) refuse('too_many_labels', { limit: MAX_LABELS });
    return work.create('labelBatch', { id, itemIds, shelfIds, tags });
  },

  async markLabelsPrinted(work, { id }) {
    const batch = await work.load('labelBatch', id, 'none');
    const items = await work.loadMany('item', batch.itemIds);
    work.updateMany('item', items, () => ({ labelPrinted: true }), 'derived');
    return batch;
  },
};
