import {
  mdiAlertCircle,
  mdiBookshelf,
  mdiCheckAll,
  mdiCheckCircle,
  mdiCloudClockOutline,
  mdiHelpCircle,
  mdiPlusCircle,
  mdiUndo,
} from '@mdi/js';

import type { Item } from '@unbolt/data/items/schema';
import { stocktakeReport } from '@unbolt/data/stocktakes/report';
import type { StocktakeReport } from '@unbolt/data/stocktakes/schema';

import type { Failure } from '@app/data/Failure';
import type { Device } from '@app/device/Device';
import type { Tagged } from '@app/features/scan/hooks/useReadTag';
import type { Tone } from '@app/theme';

const look = (
  icon: string,
  tone: Tone,
  haptic?: Parameters<Device['buzz']>[0],
) => ({ icon, tone, haptic });

/** A worker who feels the bad haptic should look at the screen. */
export const outcomeLooks = {
  counted: look(mdiCheckCircle, 'good', 'good'),
  repeated: look(mdiCheckAll, 'accent', 'good'),
  elsewhere: look(mdiPlusCircle, 'waiting', 'bad'),
  unexpected: look(mdiAlertCircle, 'danger', 'bad'),
  unknown: look(mdiHelpCircle, 'danger', 'bad'),
  unchecked: look(mdiCloudClockOutline, 'waiting', 'good'),
  foreign: look(mdiHelpCircle, 'danger', 'bad'),
  thisShelf: look(mdiBookshelf, 'accent', 'good'),
  otherShelf: look(mdiBookshelf, 'accent', 'bad'),
  undone: look(mdiUndo, 'accent'),
  failed: look(mdiAlertCircle, 'danger', 'bad'),
};

/** What came of the user's last scan or tap. */
export interface Outcome extends Tagged {
  kind: keyof typeof outcomeLooks;
  code: string;
  failure?: Failure;
}

export function kindOfScan(
  shelfId: string,
  item: Item | undefined,
  soFar: StocktakeReport,
): Outcome['kind'] {
  if (!item) return 'unknown';
  if (soFar.scanned.includes(item.id)) return 'repeated';
  const alone = stocktakeReport(shelfId, [{ code: item.article }], [item]);
  if (alone.scanned.length > 0) return 'counted';
  return alone.surpluses[0]?.reason ?? 'unknown';
}
