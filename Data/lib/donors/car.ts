import { foldWords, numberKey } from '../search/folding';
import type { Car, DonorFields } from './schema';

export function carOf({
  make,
  model,
  generation,
  body,
  engine,
  year,
}: Car): Car {
  return { make, model, generation, body, engine, year };
}

/** "Toyota Camry 2008" */
export const carTitle = ({ make, model, year }: Car) =>
  [make, model, year].filter(Boolean).join(' ');

/** "Camry · ACV40 · 2AZ-FE", as under a part's name. */
export const carLine = ({ model, body, engine }: Car) =>
  [model, body, engine].filter(Boolean).join(' · ');

export function donorSearchText(donor: DonorFields): string {
  const numbers = [donor.number, donor.vin, donor.plate];
  const words = [...Object.values(carOf(donor)), donor.color, ...numbers];
  return [foldWords(words.join(' ')), ...numbers.map(numberKey)].join(' ');
}
