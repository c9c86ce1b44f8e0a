import { once } from 'node:events';

import { oneTimeLink } from '@unbolt/data/auth/links';
import { setupSecret } from '@unbolt/server/features/setup/claim';

import { loadDemoYardOnce } from '../../../dev/demo/loadDemoYard';
import { testLogin } from '../../../dev/logins';
import { send, signIn } from '../../support/apiClient';
import { screenParams } from '../../support/everyScreen';
import { startRealServer } from '../../support/realServer';

async function describe(yard, unclaimed) {
  const { login, password } = testLogin('owner');
  const { body } = await send(yard.url, 'signIn', { login, password });
  const authorization = `Bearer ${body.token}`;
  const me = await send(yard.url, 'getAccount', {}, { authorization });
  const { companyId } = me.body.memberships.find(
    ({ companyName }) => companyName === 'North Yard',
  );
  const owner = await signIn(yard.url, { login, password }, companyId);

  const params = await screenParams(owner);
  const { id } = await owner.call('invite', { role: 'sales' });
  const join = await owner.call('getInvitationLink', { id });
  const reset = await owner.call('getResetLink', {
    id: params.ResetLink.resetId,
  });
  const setup = await setupSecret(unclaimed.database.sql, unclaimed.secretKey);
  const links = {
    setup: oneTimeLink(unclaimed.url, 'setup', setup),
    join: oneTimeLink(yard.url, 'join', join.secret),
    reset: oneTimeLink(yard.url, 'reset', reset.secret),
  };
  return { url: yard.url, params, links };
}

// A process of its own, since Jest cannot load the server's ES modules. It ends with Jest.
const jestHasEnded = once(process, 'disconnect');
const yard = await startRealServer();
const unclaimed = await startRealServer();
try {
  await loadDemoYardOnce(yard.database, yard.media, yard.secretKey);
  process.send(await describe(yard, unclaimed));
  await jestHasEnded;
} finally {
  await Promise.all([yard.stop(), unclaimed.stop()]);
}
