import { ARTICLE_PREFIX } from '../codes';
import { asLatinLayout } from '../search/folding';

const ownArticle = new RegExp(`^${ARTICLE_PREFIX}\\d+$`);

/**
 * Nothing for a code that no blank tag has, such as a maker's barcode.
 * A hand scanner types through the keyboard's layout, so tag A120 may arrive as Ф120.
 */
export function articleOnTag(scanned: string): string | undefined {
  const latin = asLatinLayout(scanned).toUpperCase();
  return ownArticle.test(latin) ? latin : undefined;
}
