import type { SuggestedPart } from '@unbolt/data/suggestions/routes';

import { useRead } from '@app/data/hooks/useRead';
import { useCan } from '@app/data/session/member';

const none: SuggestedPart[] = [];

/** What other cars of a donor's model gave. A form works without it, so a failure is no news. */
export function useSuggestedParts(donorId: string | null) {
  const donor = useCan('intake.work') && donorId ? { id: donorId } : null;
  return useRead('listSuggestedParts', donor).data?.data ?? none;
}
