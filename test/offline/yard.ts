import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { newYard } from '../support/newYard';
import { startRealServer } from '../support/realServer';
import { Handset } from './handset';

/** Starts a server for the file's tests. Each makes a yard there, and phones for its members. */
export function yardsOnRealServer() {
  let server;
  beforeAll(async () => void (server = await startRealServer()));
  afterAll(() => server.stop());

  return async () => {
    const yard = await newYard(server);
    async function start(storage) {
      const phone = await new Handset(server, storage).start();
      onTestFinished(() => phone.stop());
      return phone;
    }
    async function phoneOf(member) {
      const phone = await (await start()).signIn(member);
      await phone.downloaded();
      return phone;
    }
    return { ...yard, server, start, phoneOf };
  };
}
