import { carOf, carTitle } from '@unbolt/data/donors/car';
import { titleWithPosition } from '@unbolt/data/items/position';

import type { FeedDonor, FeedPart } from './Format';

// Adverbs, because an adjective would have to agree with the part's name.
const places = {
  front: 'спереди',
  rear: 'сзади',
  left: 'слева',
  right: 'справа',
};

const wordedDonors = new WeakMap<FeedDonor, { title: string; line: string }>();

function wordsOf(donor: FeedDonor) {
  let words = wordedDonors.get(donor);
  if (!words) {
    const car = Object.values(carOf(donor)).filter(Boolean).join(' ');
    words = { title: carTitle(donor), line: `Снято с: ${car}\n` };
    wordedDonors.set(donor, words);
  }
  return words;
}

const placeOf = (position: keyof typeof places) => places[position];

/** "Фара, спереди слева Toyota Camry 2008". With no donor, the car is the first that it fits. */
export function titleOf(part: FeedPart) {
  const name = titleWithPosition(part, placeOf);
  const car = part.donor ? wordsOf(part.donor).title : part.applicability[0];
  return car ? `${name} ${car}` : name;
}

export const descriptionOf = (part: FeedPart) =>
  (part.textBlock && `${part.textBlock}\n\n`) +
  (part.condition === 'defective' ? 'С дефектом.\n' : '') +
  (part.donor ? wordsOf(part.donor).line : '') +
  (part.applicability.length > 0
    ? `Применимость: ${part.applicability.join('; ')}\n`
    : '') +
  `Артикул: ${part.article}`;

export const brandOf = ({ maker, donor }: FeedPart) => maker || donor?.make;

/** Rounded up, so that no buyer is asked for more than was advertised. */
export const wholePrice = ({ price }: FeedPart) =>
  String(Math.ceil(price / 100));
