import { randomUUID } from 'node:crypto';

import { secretFor } from '@unbolt/server/features/auth/links';
import { startReset } from '@unbolt/server/features/auth/resets';

import { send, signIn } from '../../support/apiClient';
import { PASSWORD } from '../../support/realServer';

export const NEW_PASSWORD = 'a newer password';

export const codeOf = ({ status, body }) =>
  status === 200 ? 'ok' : (body.errors?.[0].code ?? body.code);

export const newPerson = () => ({
  name: 'Anna',
  login: `${randomUUID()}@example.com`,
  password: PASSWORD,
});

export const memberOf = async client =>
  (await client.call('getAccount')).memberships.find(
    member => member.companyId === client.companyId,
  );

export const tries = async (client, name, input) =>
  codeOf(await client.attempt(name, input));

export async function invite(maker, role = 'sales', fields = {}) {
  const { id } = await maker.call('invite', { role, ...fields });
  return (await maker.call('getInvitationLink', { id })).secret;
}

export async function resetBy(manager, client) {
  const member = await memberOf(client);
  const { id } = await manager.call('startPasswordReset', { id: member.id });
  return (await manager.call('getResetLink', { id })).secret;
}

/** The ways into a server that need no token. */
export function doorsOf(server) {
  const knock = async (name, input, headers) =>
    codeOf(await send(server.url, name, input, headers));
  return {
    knock,
    /** Unlike a client's own calls, this never signs in again. */
    isSignedIn: async ({ token }) =>
      (await knock('getAccount', {}, { authorization: `Bearer ${token}` })) ===
      'ok',
    joinAs: (person, secret) => knock('joinAsNewUser', { ...person, secret }),
    joinWith: ({ login, password }, secret, newPassword) =>
      knock('joinWithAccount', { secret, login, password, newPassword }),
    reset: secret =>
      knock('resetPassword', { secret, newPassword: NEW_PASSWORD }),

    /** Somebody whose account was made by an invitation. */
    async invited({ owner, id }) {
      const person = newPerson();
      await knock('joinAsNewUser', { ...person, secret: await invite(owner) });
      return signIn(server.url, person, id);
    },

    async resetByOperator(client) {
      const { userId } = await memberOf(client);
      const { id } = await startReset(
        server.database.sql,
        { userId, managerId: null },
        server.clock.now(),
      );
      return secretFor(server.secretKey, 'reset', id);
    },
  };
}
