import type { CardKind } from '@unbolt/data/photos/schema';

import { useRead } from '@app/data/hooks/useRead';

export const useCard = (kind: CardKind, id: string) =>
  useRead(kind === 'item' ? 'getItem' : 'getDonor', { id });
