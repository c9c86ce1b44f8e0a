import { DAY_MS } from '../days';
import { newId } from '../records/record';
import type { Work } from '../records/Work';
import type { CommandsFor } from '../route';
import { changeMember, lockTeam } from './authority';
import type { memberRoutes } from './routes';

export async function dropExpiredInvitations(work: Work): Promise<void> {
  const earlier = await work.findAll('invitation', {});
  work.remove(
    'invitation',
    earlier.filter(({ expiresAt }) => expiresAt <= work.now),
  );
}

export const memberCommands: CommandsFor<typeof memberRoutes> = {
  saveMember: changeMember,

  async invite(work, { days, ...fields }) {
    (await lockTeam(work)).requireManages(fields.role);
    await dropExpiredInvitations(work);
    return work.create('invitation', {
      ...fields,
      // The link's secret comes from the id, so no client chooses it.
      id: newId(),
      makerId: work.actor.userId,
      makerName: work.actor.name,
      expiresAt: new Date(Date.parse(work.now) + days * DAY_MS).toISOString(),
    });
  },

  async revokeInvitation(work, { id }) {
    const { requireManages } = await lockTeam(work);
    const invitation = await work.load('invitation', id);
    requireManages(invitation.role);
    work.remove('invitation', [invitation]);
    return {};
  },
};
