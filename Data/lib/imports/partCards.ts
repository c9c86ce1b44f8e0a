import type { Item } from '../items/schema';
import type { Work } from '../records/Work';
import { codeKey } from '../search/folding';
import type { Remark } from './notes';
import type { Copy, PartLine } from './partLines';

/**
 * Finds the cards that lines have already, and locks them. `paddedForms` gives
 * what an article may have been before a spreadsheet dropped its zeros.
 */
export async function findCards(
  work: Work,
  lines: PartLine[],
  paddedForms: (article: string) => string[],
) {
  const copies = lines.flatMap(line => line.copies);
  const holders = await work.storage.codeHolders([
    ...copies.flatMap(({ article }) => (article ? codeKey(article) : [])),
    ...lines.flatMap(({ values }) => paddedForms(values.article ?? '')),
  ]);
  const idOf = ({ article, id }: Copy) =>
    article ? holders.get(codeKey(article)) : id;
  const items = await work.findAll('item', {
    id: copies.flatMap(copy => idOf(copy) ?? []),
  });
  const byId = new Map(items.map(item => [item.id, item]));
  const cardOf = (copy: Copy): Item | undefined => byId.get(idOf(copy) ?? '');

  function faultOf({
    values: { article = '', name },
    copies: own,
  }: PartLine): Remark | undefined {
    const field = 'article';
    for (const [index, copy] of own.entries()) {
      const card = cardOf(copy);
      if (!copy.article || !idOf(copy)) continue;
      if (index === 0 && !card)
        return { cause: 'taken', field, detail: article };
      if (index > 0 && codeKey(card?.sharedCode ?? '') !== codeKey(article)) {
        return { cause: 'copy_taken', field, detail: copy.article };
      }
    }
    const padded = paddedForms(article).find(key => holders.get(key));
    if (padded && !cardOf({ article }))
      return { cause: 'lost_zeros', field, detail: padded };
    return name || own.every(cardOf)
      ? undefined
      : { cause: 'required', field: 'name' };
  }

  return { cardOf, faultOf, isBlankTag: (copy: Copy) => idOf(copy) === null };
}

export type PartCards = Awaited<ReturnType<typeof findCards>>;
