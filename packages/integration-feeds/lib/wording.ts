import { carOf, carTitle } from '@unbolt/data/donors/car';
import { titleWithPosition } from '@unbolt/data/items/position';

import type { FeedPart } from './Format';

// Adverbs, because an adjective would have to agree with the part's name.
const places = {
  front: 'спереди',
  rear: 'сзади',
  left: 'слева',
  right: 'справа',
};

const joined = (separator: string, parts: unknown[]) =>
  parts.filter(Boolean).join(separator);

/** "Фара, спереди слева Toyota Camry 2008" */
export const titleOf = (part: FeedPart) =>
  joined(' ', [
    titleWithPosition(part, position => places[position]),
    part.car && carTitle(part.car),
  ]);

export const descriptionOf = (part: FeedPart) =>
  joined('\n', [
    part.textBlock && `${part.textBlock}\n`,
    part.condition === 'defective' && 'С дефектом.',
    part.car && `Снято с: ${joined(' ', Object.values(carOf(part.car)))}`,
    part.applicability.length > 0 &&
      `Применимость: ${part.applicability.join('; ')}`,
    `Артикул: ${part.article}`,
  ]);

export const brandOf = ({ maker, car }: FeedPart) => maker || car?.make;

/** Rounded up, so that no buyer is asked for more than was advertised. */
export const wholePrice = ({ price }: FeedPart) =>
  String(Math.ceil(price / 100));
