import { MAX_PAGE } from '@unbolt/data/route';

import { useList } from '@app/data/hooks/useList';

/** Home's tile asks this too, so the reply is on the device before the signal goes. */
export const useOpenIntakes = () =>
  useList('listIntakes', { open: true, limit: MAX_PAGE });
