import type { photoRoutes } from '@unbolt/data/photos/routes';

import type { ReadsFor } from '../../records/Reads';

export const photoReads: ReadsFor<typeof photoRoutes> = {
  getPhotoGrant: async ({ grants, member }) => grants.issue('photos', member),
};
