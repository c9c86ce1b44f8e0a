import type { Input } from '@unbolt/data/api';
import { codeKey } from '@unbolt/data/search/folding';
import type { ScannedCode } from '@unbolt/data/stocktakes/report';

import type { stocktakeRules } from '@app/data/outbox/stocktakeRules';

type StepName = keyof typeof stocktakeRules;

export type Step = {
  [Name in StepName]: { name: Name; input: Input<Name> };
}[StepName];

export interface Count {
  isOpen: boolean;
  /** Oldest first. */
  scans: readonly ScannedCode[];
}

/** What the server's count will be once it has heard of these steps. */
export function countAfter(count: Count, steps: readonly Step[]): Count {
  let { isOpen } = count;
  const scans = new Map(count.scans.map(scan => [codeKey(scan.code), scan]));
  for (const { name, input } of steps) {
    switch (name) {
      case 'beginStocktake':
        if (!isOpen) scans.clear();
        isOpen = true;
        break;
      case 'addScans':
        for (const scan of input.scans) {
          if (!scans.has(codeKey(scan.code))) isOpen = true;
          if (isOpen) scans.set(codeKey(scan.code), scan);
        }
        break;
      case 'undoScan':
        if (scans.delete(codeKey(input.code))) isOpen = true;
        break;
      case 'closeStocktake':
        isOpen = false;
    }
  }
  return { isOpen, scans: [...scans.values()] };
}
