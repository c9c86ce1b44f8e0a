import { MAX_PAGE } from '@unbolt/data/route';

import { useRead } from '@app/data/hooks/useRead';

/** Oldest first, archived ones too. */
export const useDesks = () =>
  useRead('listDesks', { limit: MAX_PAGE }).data?.data ?? [];
