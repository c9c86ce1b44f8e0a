import { itemLabel, shelfLabel, tagLabel } from '@unbolt/data/labels/label';
import type { labelRoutes } from '@unbolt/data/labels/routes';
import type { Kind } from '@unbolt/data/records/kinds';

import type { FilesFor } from '../../FileReply';
import type { CompanyData } from '../../records/CompanyData';

async function inOrder<K extends Kind>(
  data: CompanyData,
  kind: K,
  ids: string[],
) {
  const records = await data.getMany(kind, ids);
  const places = new Map(ids.map((id, place) => [id, place]));
  return records.sort(
    (a, b) => (places.get(a.id) ?? 0) - (places.get(b.id) ?? 0),
  );
}

export const labelFiles: FilesFor<typeof labelRoutes> = {
  async getLabels({ data }, { labelBatchId, language, paper, skip }) {
    const batch = await data.get('labelBatch', labelBatchId);
    const [items, shelves, warehouses, { drawLabels }] = await Promise.all([
      inOrder(data, 'item', batch.itemIds),
      inOrder(data, 'shelf', batch.shelfIds),
      data.records('warehouse').execute(),
      import('./drawLabels'),
    ]);
    const labels = [
      ...items.map(item => itemLabel(item, language)),
      ...shelves.map(shelf =>
        shelfLabel(
          shelf,
          warehouses.find(({ id }) => id === shelf.warehouseId),
        ),
      ),
      ...batch.tags.map(tagLabel),
    ];
    return {
      name: 'labels.pdf',
      content: await drawLabels(labels, paper, skip),
    };
  },
};
