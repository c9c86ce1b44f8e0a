import { ARTICLE_PREFIX } from '../codes';
import { asLatinLayout } from '../search/folding';

const ownArticle = new RegExp(`^${ARTICLE_PREFIX}\\d+$`);

/** A hand scanner types through the keyboard's layout, so tag A120 may arrive as Ф120. */
export function articleOnTag(scanned: string): string {
  const latin = asLatinLayout(scanned).toUpperCase();
  return ownArticle.test(latin) ? latin : scanned;
}
