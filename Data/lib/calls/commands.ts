import type { CommandsFor } from '../route';
import { holdCallLog } from './callers';
import { addCall, changeCall } from './log';
import type { callRoutes } from './routes';

export const callCommands: CommandsFor<typeof callRoutes> = {
  async saveCall(work, { id, baseVersion, ...fields }) {
    await holdCallLog(work);
    const before = await work.loadForEdit('call', id, baseVersion);
    return before
      ? changeCall(work, before, fields)
      : addCall(work, { id }, { answeredBy: work.actor.userId, ...fields });
  },
};
