import type { memberRoutes } from '@unbolt/data/members/routes';
import type { Invitation } from '@unbolt/data/members/schema';
import { acceptInvitation } from '@unbolt/data/members/staff';
import { refuse, refuseFields } from '@unbolt/data/Problem';

import type { Exchange, HandlersFor } from '../../http/Handlers';
import { CompanyData } from '../../records/CompanyData';
import { callerOf } from '../auth/handlers';
import { openLink, secretFor } from '../auth/links';
import {
  cancelReset,
  hashAnotherPassword,
  lockProvenUser,
  replacePassword,
} from '../auth/passwords';
import { loadReset } from '../auth/resets';
import {
  createUser,
  findUser,
  hashPassword,
  memberRowsOf,
} from '../auth/users';

const loadInvitation = async (
  { database, clock }: Exchange,
  id: string,
): Promise<Invitation> =>
  (await database.sql
    .selectFrom('invitations')
    .selectAll()
    .where('id', '=', id)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst()) ?? refuse('link_spent');

const invitationBehind = async (exchange: Exchange, secret: string) =>
  loadInvitation(exchange, await openLink(exchange, 'join', secret));

export const memberHandlers: HandlersFor<typeof memberRoutes> = {
  // Only for its maker: another manager could keep the link past their own removal.
  async getInvitationLink(exchange, { id }) {
    const { user } = await callerOf(exchange);
    const { makerId } = await loadInvitation(exchange, id);
    if (makerId !== user.id) refuse('link_spent');
    return { secret: secretFor(exchange.secretKey, 'join', id) };
  },

  async getResetLink(exchange, { id }) {
    const { database, clock, secretKey } = exchange;
    const { user } = await callerOf(exchange);
    const { manager } = await loadReset(database.sql, id, clock.now());
    if (manager?.userId !== user.id) refuse('link_spent');
    return { secret: secretFor(secretKey, 'reset', id) };
  },

  async openInvitation(exchange, { secret }) {
    const { companyId, role, name, makerName } = await invitationBehind(
      exchange,
      secret,
    );
    const data = new CompanyData(exchange.database.sql, companyId);
    const company = await data.get('company', companyId);
    return { role, name, makerName, companyName: company.name };
  },

  async joinAsNewUser(exchange, { secret, name, login, password }) {
    const { id, companyId } = await invitationBehind(exchange, secret);
    const passwordHash = await hashPassword(password);
    await exchange.writePath.transactFor(companyId, async (work, { sql }) => {
      if (await findUser(sql, login)) {
        refuseFields({ field: 'login', code: 'login_taken' });
      }
      const user = await createUser(sql, {
        login,
        name,
        passwordHash,
        isVouchedFor: false,
      });
      await acceptInvitation(work, id, user);
    });
    return { companyId };
  },

  async joinWithAccount(exchange, { secret, login, password, newPassword }) {
    const { sessions, writePath, gatekeeper, request } = exchange;
    const { id, companyId } = await invitationBehind(exchange, secret);
    const proven = await sessions.prove(login, password, request.ip);
    const passwordHash =
      newPassword && (await hashAnotherPassword(proven, newPassword));
    await writePath.transactFor(companyId, async (work, { sql }) => {
      const user = await lockProvenUser(sql, proven);
      await acceptInvitation(work, id, user);
      if (passwordHash) return replacePassword(sql, user.id, { passwordHash });
      // Another company's manager held the link that set this password, and may know it.
      const places = await memberRowsOf(sql, user.id);
      const wasElsewhere = places.some(place => place.companyId !== companyId);
      if (wasElsewhere && !user.isVouchedFor) refuse('new_password_needed');
      return cancelReset(sql, user.id);
    });
    gatekeeper.forget(proven.id);
    return { companyId };
  },
};
