import { useTranslation } from 'react-i18next';

import type { Item, ItemStatus } from '@unbolt/data/items/schema';
import type { Hit } from '@unbolt/data/search/schema';

import { useFailureText } from '@app/components/useFailureText';
import { failureOf } from '@app/data/Failure';
import { useReadOnce } from '@app/data/hooks/useReadOnce';
import { isSearchable } from '@app/features/search/hooks/useLookUp';

import { shortCode } from '../shortCode';

type Finding =
  | { kind: 'one'; item: Item }
  | { kind: 'several' }
  | { kind: 'unknown' | 'refused'; why: string };

export const itemsOf = (hits: Hit[]) =>
  hits.flatMap(hit => (hit.kind === 'item' ? [hit.item] : []));

/** Finds the undeleted part of a status that a code names, or words why there is none. */
export function useFindPart(status?: ItemStatus) {
  const { t } = useTranslation();
  const readOnce = useReadOnce();
  const word = useFailureText();

  function whyNot(hit: Hit): string {
    if (hit.kind === 'shelf')
      return t('scan.isShelf', { code: hit.shelf.code });
    const { article, name, deleted } = hit.item;
    if (deleted || !status) return t('scan.is.deleted', { article, name });
    const state = t(`scan.is.${hit.item.status}`, { article, name });
    return `${state} ${t(`scan.wanted.${status}`)}`;
  }

  async function find(q: string): Promise<Finding> {
    const why = t('scan.unknown', { code: shortCode(q) });
    if (!isSearchable(q)) return { kind: 'unknown', why };
    const scan = { mode: 'scan', q } as const;
    const fitting = await readOnce('search', {
      ...scan,
      status,
      deleted: 'hidden',
    });
    const [item, another] = itemsOf(fitting.data);
    if (item) return another ? { kind: 'several' } : { kind: 'one', item };
    const [hit] = (await readOnce('search', scan)).data;
    return hit
      ? { kind: 'refused', why: whyNot(hit) }
      : { kind: 'unknown', why };
  }

  return (code: string) =>
    find(code).catch((error): Finding => ({
      kind: 'refused',
      why: word(failureOf(error)),
    }));
}
