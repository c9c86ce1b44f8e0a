import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { seedCompany } from '../../dev/fakeServer/seedCompany';
import { signIn } from './apiClient';
import { movableClock } from './realServer';

/** The fake server on a loopback port, so that one client drives it and the real one. */
export async function startFakeServer() {
  const clock = movableClock();
  const fake = new FakeServer(clock.now);
  const http = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const sent = await text(request);
    const body = headers['content-type']?.includes('json')
      ? JSON.parse(sent)
      : {};
    const answer = await fake.handle({ method, url, headers, body });
    response.writeHead(answer.status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(answer.body));
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  // Or a busy client could reuse a connection just as it is closed for idling.
  http.keepAliveTimeout = 0;
  const url = `http://127.0.0.1:${http.address().port}`;

  async function newCompany(details) {
    const { id, members, add } = seedCompany(fake, details);
    return {
      id,
      owner: await signIn(url, members.owner, id),
      add: (role, person) => signIn(url, add(role, person), id),
    };
  }

  function stop() {
    http.close();
    http.closeAllConnections();
  }
  return { url, clock, newCompany, stop };
}
