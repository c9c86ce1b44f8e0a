import type * as z from 'zod';

import { claimArticle } from '../codes';
import { carOf } from '../donors/car';
import { takenIn } from '../intakes/takenIn';
import { refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import { codeKey } from '../search/folding';
import { placeAfterEdit, resolvePlace } from '../warehouses/places';
import { blankItemFields, newItemState } from './blank';
import type { itemRoutes } from './routes';
import type { Item } from './schema';
import { placed, requireUndeleted } from './state';

type Input = z.output<typeof itemRoutes.saveItem.input>;
type Edit = Omit<Input, 'id' | 'baseVersion'>;

const carFor = async (work: Work, donorId: string | null | undefined) =>
  donorId ? carOf(await work.load('donor', donorId, 'refer')) : null;

async function create(work: Work, id: string, edit: Edit): Promise<Item> {
  if (!edit.name) refuseFields({ field: 'name', code: 'required' });
  const place = await resolvePlace(work, edit);
  const car = await carFor(work, edit.donorId);
  const intake = await takenIn(work, edit.intakeId);
  const tag = edit.article ? await claimArticle(work, edit.article) : {};
  const [article = ''] = edit.article
    ? [edit.article]
    : await work.storage.nextArticles(1);
  return work.create('item', {
    id,
    ...blankItemFields,
    ...edit,
    ...place,
    ...newItemState,
    ...intake,
    ...tag,
    article,
    car,
  });
}

async function change(work: Work, item: Item, edit: Edit): Promise<Item> {
  requireUndeleted(item);
  const { article, intakeId, warehouseId, shelfId, ...fields } = edit;
  if (article && codeKey(article) !== codeKey(item.article)) {
    refuseFields({ field: 'article', code: 'read_only' });
  }
  if (intakeId && intakeId !== item.intakeId) {
    refuseFields({ field: 'intakeId', code: 'read_only' });
  }

  const patch: Partial<Item> = fields;
  if (fields.donorId !== undefined && fields.donorId !== item.donorId) {
    patch.car = await carFor(work, fields.donorId);
  }
  const place = await placeAfterEdit(work, item, { warehouseId, shelfId });
  if (place) Object.assign(patch, placed(item, place));
  return work.update('item', item, patch);
}

export async function saveItem(
  work: Work,
  { id, baseVersion, ...edit }: Input,
) {
  const item = await work.loadForEdit('item', id, baseVersion);
  return item ? change(work, item, edit) : create(work, id, edit);
}
