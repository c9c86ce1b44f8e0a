import type { Donor } from '@unbolt/data/donors/schema';
import { newId } from '@unbolt/data/records/record';

import type { DemoYard } from './DemoYard';

/** An intake ends with its day, when its labels are printed. Today's is still open. */
export async function beginIntake(
  yard: DemoYard,
  donor: Donor,
  daysAgo: number,
): Promise<string> {
  const intakeId = newId();
  await yard.run('warehouse', 'saveIntake', {
    id: intakeId,
    donorId: donor.id,
  });
  if (daysAgo === 0) return intakeId;
  yard.plan(daysAgo, 1, async () => {
    await yard.run('warehouse', 'saveIntake', { id: intakeId, stage: 'done' });
    const { id } = await yard.run('warehouse', 'makeLabelBatch', {
      id: newId(),
      source: { of: 'intake', intakeId },
    });
    await yard.run('warehouse', 'markLabelsPrinted', { id });
  });
  return intakeId;
}
