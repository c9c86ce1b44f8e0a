import type { ItemFilter } from '../items/filters';
import type { Item } from '../items/schema';
import { foldWords, hasWord, numberKey, searchWords } from './folding';
import type { MatchReason } from './schema';

type Searchable = Pick<
  Item,
  | 'article'
  | 'name'
  | 'oemNumber'
  | 'crossNumbers'
  | 'car'
  | 'side'
  | 'frontRear'
> &
  Partial<Pick<Item, 'sharedCode'>>;

/** The whole numbers that find an item. */
export function numberKeys(item: Searchable) {
  const { article, sharedCode, oemNumber, crossNumbers } = item;
  const keys = [article, sharedCode ?? '', oemNumber, ...crossNumbers].map(
    numberKey,
  );
  return [...new Set(keys)].filter(Boolean);
}

/** The lines of an item's search text, in order. */
const lineReasons = ['article', 'oem', 'cross', 'name', 'car'] as const;

function foldNumber(number: string): string {
  const byLook = numberKey(number);
  if (/^[\w. -]*$/.test(number)) return byLook;
  const bySound = foldWords(number).replaceAll(' ', '');
  return byLook === bySound ? byLook : `${byLook} ${bySound}`;
}

/** What words are looked for in: a folded line for each place where they can match. */
export function searchLines(item: Searchable): string[] {
  const { car } = item;
  const carWords = car
    ? [car.make, car.model, car.generation, car.body, car.engine, car.year]
    : [];
  return [
    foldNumber(item.article),
    foldNumber(item.oemNumber),
    item.crossNumbers.map(foldNumber).join(' '),
    foldWords([item.name, item.frontRear, item.side].join(' ')),
    foldWords(carWords.join(' ')),
  ];
}

export interface WantedWord {
  spellings: string[];
  /** Indexes into the search lines; absent when any line will do. */
  lines?: number[];
}

/** Every word that a filter asks for. An item matches when it has them all. */
export function wantedWords(filter: ItemFilter): WantedWord[] {
  const within = (
    typed: string | undefined,
    reasons?: (typeof lineReasons)[number][],
  ) =>
    searchWords(typed ?? '').map(spellings => ({
      spellings,
      lines: reasons?.map(reason => lineReasons.indexOf(reason)),
    }));
  return [
    ...within(filter.q),
    ...within(filter.number, ['oem', 'cross']),
    ...within(filter.name, ['name']),
    ...within(filter.car, ['car']),
  ];
}

/** The place that holds most of the wanted words. */
export function reasonByWords(
  item: Searchable,
  words: readonly WantedWord[],
): MatchReason {
  if (words.length === 0) return 'filter';
  const counts = searchLines(item).map(
    (line, index) =>
      words.filter(
        ({ spellings, lines }) =>
          (lines?.includes(index) ?? true) && hasWord(line, spellings),
      ).length,
  );
  return lineReasons[counts.indexOf(Math.max(...counts))] ?? 'filter';
}

export function reasonByNumber(item: Searchable, key: string): MatchReason {
  if (numberKey(item.article) === key) return 'article';
  if (item.sharedCode && numberKey(item.sharedCode) === key) return 'article';
  return numberKey(item.oemNumber) === key ? 'oem' : 'cross';
}
