import type { SuggestedPart } from '@unbolt/data/suggestions/routes';

import { useRead } from '@app/data/hooks/useRead';

const none: SuggestedPart[] = [];

/** What other cars of a donor's model gave. A form works without it, so a failure is no news. */
export const useSuggestedParts = (donorId: string | null) =>
  useRead('listSuggestedParts', donorId ? { id: donorId } : null).data?.data ??
  none;
