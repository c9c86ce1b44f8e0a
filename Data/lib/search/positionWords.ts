const ENDING = '(ая|ый|ое|ые|яя|ий|ее|ие|о)?';

const russianWords = Object.entries({
  left: new RegExp(`^(лев${ENDING}|слева)$`),
  right: new RegExp(`^(прав${ENDING}|справа)$`),
  front: new RegExp(`^(передн?${ENDING}|спереди)$`),
  rear: new RegExp(`^(задн?${ENDING}|сзади)$`),
});

/** The side or end that a Russian word names, as an item's search text spells it. */
export function positionNamedBy(word: string): string | undefined {
  const bare = word.toLowerCase().replace(/[.,;()]/g, '');
  return russianWords.find(([, forms]) => forms.test(bare))?.[0];
}
