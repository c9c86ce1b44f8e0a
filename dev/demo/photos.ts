import sharp from 'sharp';

import type { Donor } from '@unbolt/data/donors/schema';

import type { DemoYard } from './DemoYard';
import { bodyParts, car } from './pictures/bodyParts';
import { mechanicalParts } from './pictures/mechanicalParts';
import { picture, views } from './pictures/pen';

const drawings: Record<string, string[]> = { ...bodyParts, ...mechanicalParts };

export const photographDonor = (yard: DemoYard, { color }: Donor) =>
  yard.upload(picture(car, color));

export function photographPart(
  yard: DemoYard,
  name: string,
  { color }: Donor,
  count: number,
) {
  const drawing = drawings[name]?.join('');
  if (!drawing) throw new Error(`The demo has no drawing of "${name}".`);
  return Object.values(views)
    .slice(0, count)
    .map(view => yard.upload(picture(drawing, color, view)));
}

/** A buyer's photo of their own part, as a provider's event holds it. */
export async function buyersPhoto(name: string) {
  const svg = picture(drawings[name]?.join('') ?? '', 'Silver');
  const file = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: 'photo.jpg', content: file.toString('base64') };
}
