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
