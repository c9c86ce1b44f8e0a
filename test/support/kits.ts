import { newYard } from './newYard';
import { addPhoto } from './photos';

/** No public reply or page may hold these. */
export const privateFacts = {
  vin: 'JTNBE40K003999111',
  plate: 'K777KK125',
  note: 'Bought from the tow yard',
  comment: 'Flooded once',
  purchaseCost: 987_654_321_987,
};

/** A yard with one donor and three of its parts, worth 26000. The first has a photo. */
export async function yardWithDonor(server, details) {
  const yard = await newYard(server, details);
  const donor = await yard.addDonor({ year: 2008, ...privateFacts });
  const parts = [];
  for (const [name, price] of [
    ['Hood', 1_500_000],
    ['Bumper', 800_000],
    ['Grille', 300_000],
  ]) {
    parts.push(
      await yard.addItem({
        name,
        price,
        donorId: donor.id,
        cost: privateFacts.purchaseCost,
        textBlock: privateFacts.note,
      }),
    );
  }
  parts[0] = await addPhoto(yard.owner, parts[0]);
  return { ...yard, donor, parts };
}
