import { changeMember, lockTeam } from '@unbolt/data/members/authority';
import type { memberRoutes } from '@unbolt/data/members/routes';
import { refuse } from '@unbolt/data/Problem';

import type { ServerCommandsFor } from '../../write/ServerCommands';
import { cancelReset } from '../auth/passwords';
import { startReset, whyNoReset } from '../auth/resets';
import { memberRowsOf } from '../auth/users';

export const memberCommands: ServerCommandsFor<typeof memberRoutes> = {
  removeMember:
    async (_context, { id }) =>
    async (work, { sql }) => {
      const member = await changeMember(work, { id, removedAt: work.now });
      const { userId } = member;
      const places = await memberRowsOf(sql, userId);
      // Somebody who works elsewhere too stays signed in there.
      if (places.every(place => place.id === id || place.removedAt)) {
        await sql.deleteFrom('sessions').where('userId', '=', userId).execute();
        await cancelReset(sql, userId);
      }
      return member;
    },

  startPasswordReset:
    async ({ now }, { id }) =>
    async (work, { sql }) => {
      const { userId, name } = (await lockTeam(work)).managedMember(id);
      const manager = await work.load('member', work.actor.id);
      const obstacle = await whyNoReset(sql, manager, userId);
      if (obstacle) refuse(obstacle, { name });
      return startReset(sql, { userId, managerId: manager.id }, now);
    },
};
