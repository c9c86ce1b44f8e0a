import { carOf } from '../donors/car';
import type { Donor } from '../donors/schema';
import { sum } from '../money';
import type { IntakeSummary } from './routes';
import type { Intake } from './schema';

export const summaryOf = (
  intake: Intake,
  donor: Donor,
  parts: readonly { id: string; points: number }[],
): IntakeSummary => ({
  ...intake,
  car: carOf(donor),
  donorNumber: donor.number,
  itemIds: parts.map(part => part.id),
  points: sum(parts.map(part => part.points)),
});
