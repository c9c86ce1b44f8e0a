import { createImport } from '@unbolt/data/imports/commands';
import type { importRoutes } from '@unbolt/data/imports/routes';
import { requireImportBytes } from '@unbolt/data/imports/table';

import type { ServerCommandsFor } from '../../write/ServerCommands';
import { importFileKey } from './progress';

export const importUploads: ServerCommandsFor<typeof importRoutes> = {
  async uploadImport(
    { data: { companyId }, media, file },
    { id, fileName, ...choices },
  ) {
    requireImportBytes(file.declaredBytes);
    await media.add(importFileKey({ companyId, id }), file.read());
    return async work => {
      const repeated = await work.loadForEdit('import', id);
      work.schedule('import', id);
      return (
        repeated ?? createImport(work, { id, fileName, choices, hasFile: true })
      );
    };
  },
};
