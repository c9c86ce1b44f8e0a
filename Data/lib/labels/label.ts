import { carTitle } from '../donors/car';
import type { Item } from '../items/schema';
import type { FileLanguage } from '../route';
import type { Shelf, Warehouse } from '../warehouses/schema';

export interface Label {
  code: string;
  title: string;
  /** Up to three short lines under the title. */
  details: string[];
}

const positions = {
  en: { front: 'front', rear: 'rear', left: 'left', right: 'right' },
  ru: { front: 'перед.', rear: 'зад.', left: 'лев.', right: 'прав.' },
};

const dotted = (...pieces: string[]) => pieces.filter(Boolean).join(' · ');

export function itemLabel(
  item: Pick<
    Item,
    'article' | 'name' | 'car' | 'oemNumber' | 'side' | 'frontRear'
  >,
  language: FileLanguage,
): Label {
  const { article, name, car, oemNumber, frontRear, side } = item;
  const position = [frontRear, side].flatMap(word =>
    word ? positions[language][word] : [],
  );
  const carLines = car ? [carTitle(car), dotted(car.body, car.engine)] : [];
  return {
    code: article,
    title: name,
    details: [dotted(position.join(' '), oemNumber), ...carLines].filter(
      Boolean,
    ),
  };
}

export const shelfLabel = (
  { code }: Pick<Shelf, 'code'>,
  warehouse?: Pick<Warehouse, 'name'>,
): Label => ({
  code,
  title: warehouse?.name ?? '',
  details: [],
});

/** The rest is left empty for a pen. */
export const tagLabel = (code: string): Label => ({
  code,
  title: '',
  details: [],
});
