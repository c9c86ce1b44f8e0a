import { refuseFields } from './Problem';
import type { Work } from './records/Work';
import { codeKey } from './search/folding';

export const ARTICLE_PREFIX = 'A';
export const FIRST_ARTICLE = 100;

/** Articles and shelf codes share one namespace in a company. */
export async function requireFreeCode(
  work: Work,
  field: string,
  code: string,
): Promise<void> {
  const holders = await work.storage.codeHolders([codeKey(code)]);
  if (holders.size > 0) refuseFields({ field, code: 'taken', value: code });
}

/** Unlike a shelf, a card may take a blank tag's code. That tag is then its label. */
export async function claimArticle(work: Work, article: string) {
  const key = codeKey(article);
  const holder = (await work.storage.codeHolders([key])).get(key);
  if (holder) refuseFields({ field: 'article', code: 'taken', value: article });
  const isBlankTag = holder === null;
  if (isBlankTag) work.storage.useBlankTag(key);
  return { labelPrinted: isBlankTag };
}

export async function findItemId(work: Work, article = '') {
  if (!article) return undefined;
  const key = codeKey(article);
  const id = (await work.storage.codeHolders([key])).get(key);
  return id && (await work.exists('item', { id })) ? id : undefined;
}
