import { refuse } from '../Problem';
import type { CommandsFor } from '../route';
import { markCallbacks } from './callbacks';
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

  async deleteCall(work, { id }) {
    await holdCallLog(work);
    const call = await work.load('call', id);
    if (call.channelId) refuse('call_was_reported');
    work.remove('call', [call]);
    await markCallbacks(work, call);
    return { id };
  },
};
