import type { timeRoutes } from '@unbolt/data/time/routes';

import type { FilesFor } from '../../FileReply';
import { loadTimesheet } from './reads';

export const timeFiles: FilesFor<typeof timeRoutes> = {
  async exportTimesheet(context, { language, ...period }) {
    const timesheet = await loadTimesheet(context, period);
    // Loaded on first use, so that an idle server stays small.
    const { writeTimesheet } = await import('./workbook');
    const { timeZone } = context.member;
    return {
      name: `timesheet-${period.from}-${period.to}.xlsx`,
      content: await writeTimesheet({ ...timesheet, language, timeZone }),
    };
  },
};
