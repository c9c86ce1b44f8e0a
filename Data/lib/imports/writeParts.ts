import { carOf } from '../donors/car';
import { blankItemFields, newItemState } from '../items/blank';
import type { Item } from '../items/schema';
import { isInYard } from '../items/state';
import { sum } from '../money';
import type { Draft } from '../records/kinds';
import { newId } from '../records/record';
import { codeKey } from '../search/folding';
import { type Batch, linksToFetch, type Trace } from './Importer';
import type { PartCards } from './partCards';
import { type Copy, fieldsOf, type PartLine } from './partLines';
import type { Report } from './Report';
import type { Surroundings } from './Surroundings';

/** A copy that is, or will be, in the yard. */
interface Part {
  id: string;
  line: PartLine;
  copy: Copy;
  card?: Item;
  /** The line's first card, if it has one already. */
  first?: Item;
  traceId: string;
}

function whyGone({ deleted, status }: Item) {
  if (deleted) return 'card_deleted';
  return status === 'sold' ? 'card_sold' : 'card_written_off';
}

/** A card that has left the yard is never touched, so nothing can bring it back. */
function partsOf(
  line: PartLine,
  { cardOf }: PartCards,
  report: Report,
): Part[] {
  const all = line.copies.map(copy => {
    const card = cardOf(copy);
    return { copy, card, id: card?.id ?? copy.id ?? newId() };
  });
  const { id: traceId = '', card: first } = all[0] ?? {};
  const field = line.values.article ? 'article' : 'name';
  return all.flatMap(({ copy, card, id }) => {
    if (!card || isInYard(card))
      return { copy, card, id, line, first, traceId };
    report.skip(line.row, {
      cause: whyGone(card),
      field,
      detail: card.article,
    });
    return [];
  });
}

function traceOf(parts: Part[], report: Report): Trace | [] {
  if (!parts[0]) return [];
  const { line, first, traceId } = parts[0];
  return {
    line,
    recordId: traceId,
    isNew: !first,
    cardIds: parts.map(({ id }) => id),
    links: linksToFetch(line, first?.photos ?? [], report),
  };
}

function patchOf({ line, copy, card, first }: Part, around: Surroundings) {
  const patch: Partial<Item> = fieldsOf(line.values, card);
  const donor = around.donorOf(line);
  if (donor) Object.assign(patch, { donorId: donor.id, car: carOf(donor) });
  const place = around.placeOf(line, copy, card);
  // With no shelf named, a part that is in the warehouse already keeps its own.
  if (place?.shelfId || place?.warehouseId !== card?.warehouseId)
    Object.assign(patch, place);
  if (line.values.article && line.copies.length > 1) {
    patch.sharedCode = first?.article ?? line.values.article;
  }
  return patch;
}

async function create(
  { work, report }: Batch,
  parts: Part[],
  around: Surroundings,
  cards: PartCards,
) {
  const uncoded = parts.filter(({ copy }) => !copy.article).length;
  const articles = uncoded > 0 ? await work.storage.nextArticles(uncoded) : [];
  const blank = {
    ...blankItemFields,
    ...newItemState,
    ...around.defaultPlace,
    id: '',
    article: '',
    car: null,
    isImported: true,
  };
  const drafts = parts.map(part => {
    const { id, copy, first } = part;
    const article = copy.article ?? articles.shift() ?? '';
    if (cards.isBlankTag(copy)) work.storage.useBlankTag(codeKey(article));
    const own: Partial<Item> = {
      id,
      article,
      photos: first?.photos ?? [],
      // Its old tag is its label.
      labelPrinted: copy.article !== undefined,
    };
    return Object.assign<Draft<'item'>, object, object>(
      { ...blank },
      patchOf(part, around),
      own,
    );
  });
  work.createMany('item', drafts);
  report.tally.created += drafts.length;
  report.tally.value += sum(drafts.map(({ price }) => price));
}

/** Gives the ids of the cards that got one. A text that a card has already is not repeated. */
async function comment({ work }: Batch, parts: Part[]) {
  const { userId: authorId, name: authorName } = work.actor;
  const wanted = parts.flatMap(({ id, card, line: { values } }) =>
    [...new Set([values.comment, values.note])].flatMap(text =>
      text ? { itemId: id, text, card } : [],
    ),
  );
  const itemId = wanted.flatMap(({ card }) => card?.id ?? []);
  const held = await work.findAll('comment', { itemId }, 'none');
  const said = new Set(held.map(each => each.itemId + each.text));
  const fresh = wanted
    .filter(each => !each.card || !said.has(each.itemId + each.text))
    .map(each => ({
      id: newId(),
      itemId: each.itemId,
      text: each.text,
      authorId,
      authorName,
    }));
  return new Set(work.createMany('comment', fresh).map(each => each.itemId));
}

export async function writeParts(
  batch: Batch,
  lines: PartLine[],
  around: Surroundings,
  cards: PartCards,
) {
  const { work, report } = batch;
  const byLine = lines.map(line => partsOf(line, cards, report));
  const applied = await batch.remember(
    byLine.flatMap(parts => traceOf(parts, report)),
  );
  const parts = byLine.flat();
  const fresh = parts.filter(({ card }) => !card);
  const known = parts.filter(
    ({ card, traceId }) => card && !applied.has(traceId),
  );

  await create(batch, fresh, around, cards);
  const patches = new Map(known.map(part => [part.id, patchOf(part, around)]));
  const before = known.flatMap(({ card }) => card ?? []);
  const after = work.updateMany(
    'item',
    before,
    ({ id }) => patches.get(id) ?? {},
  );
  const commented = await comment(batch, [...fresh, ...known]);

  const updated = after.filter(
    (card, index) => card !== before[index] || commented.has(card.id),
  );
  report.tally.updated += updated.length;
  report.tally.unchanged += parts.length - fresh.length - updated.length;
}
