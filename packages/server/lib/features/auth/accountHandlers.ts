import type { accountRoutes } from '@unbolt/data/auth/routes';
import { loginOf } from '@unbolt/data/auth/schema';
import { refuseFields } from '@unbolt/data/Problem';

import type { HandlersFor } from '../../http/Handlers';
import { spend } from '../../http/rateLimit';
import { callerOf } from './handlers';
import { openLink } from './links';
import {
  hashAnotherPassword,
  lockProvenUser,
  replacePassword,
} from './passwords';
import { loadReset } from './resets';
import { forgiveAttempt } from './throttle';
import { hashPassword, isRightPassword, loadUser, lockUser } from './users';

const PASSWORD_CHANGES = { limit: 10, windowMs: 15 * 60_000 };

export const accountHandlers: HandlersFor<typeof accountRoutes> = {
  async changeName(exchange, { name }) {
    const { database, writePath, gatekeeper } = exchange;
    const { user, memberships } = await callerOf(exchange);
    await database.sql
      .updateTable('users')
      .set({ name })
      .where('id', '=', user.id)
      .execute();
    for (const member of memberships) {
      await writePath.transact(member, async work =>
        work.update('member', await work.load('member', member.id), { name }),
      );
    }
    gatekeeper.forget(user.id);
    return {};
  },

  async changePassword(exchange, { currentPassword, newPassword }) {
    const { database, clock, gatekeeper } = exchange;
    const {
      user: { id },
      claims,
    } = await callerOf(exchange);
    const allowance = { key: `password ${id}`, ...PASSWORD_CHANGES };
    await spend(database.sql, allowance, clock.now());
    const user = await loadUser(database.sql, id);
    if (!(await isRightPassword(user, currentPassword))) {
      refuseFields({ field: 'currentPassword', code: 'wrong_password' });
    }
    const passwordHash = await hashAnotherPassword(user, newPassword);
    await database.transaction(async ({ sql }) => {
      await lockProvenUser(sql, user);
      await replacePassword(sql, id, { passwordHash }, claims.sessionId);
    });
    gatekeeper.forget(id);
    return {};
  },

  listDevices: async exchange => ({
    data: await exchange.sessions.listOf(await callerOf(exchange)),
  }),

  async signOutDevices(exchange, { id }) {
    const caller = await callerOf(exchange);
    await exchange.sessions.endOthers(caller, id);
    exchange.gatekeeper.forget(caller.user.id);
    return {};
  },

  async openPasswordReset(exchange, { secret }) {
    const { database, clock } = exchange;
    const id = await openLink(exchange, 'reset', secret);
    const { userId } = await loadReset(database.sql, id, clock.now());
    return { login: loginOf(await loadUser(database.sql, userId)) };
  },

  async resetPassword(exchange, { secret, newPassword }) {
    const { database, clock, gatekeeper, request } = exchange;
    const id = await openLink(exchange, 'reset', secret);
    const { userId } = await loadReset(database.sql, id, clock.now());
    const passwordHash = await hashPassword(newPassword);
    const user = await database.transaction(async ({ sql }) => {
      // Joining a company takes this lock too, so the link is judged again under it.
      const locked = await lockUser(sql, userId);
      const { manager } = await loadReset(sql, id, clock.now());
      await replacePassword(sql, userId, {
        passwordHash,
        isVouchedFor: !manager,
      });
      return locked;
    });
    gatekeeper.forget(userId);
    // Whoever forgot a password has often used up their tries on it.
    await forgiveAttempt(database.sql, {
      login: loginOf(user),
      address: request.ip,
    });
    return {};
  },
};
