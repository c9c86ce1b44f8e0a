import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServer } from '@unbolt/server/createServer';
import { connectDatabase } from '@unbolt/server/database/connect';
import { migrate } from '@unbolt/server/database/migrate';
import { createCompany } from '@unbolt/server/features/companies/createCompany';
import { addMember } from '@unbolt/server/features/companies/members';
import { FolderStore } from '@unbolt/server/media/FolderStore';

import { dropDatabase, ensureDatabase } from '../../dev/databases';
import { signIn } from './apiClient';

export const PASSWORD = 'a test password';

/** Real time, until a test sets or advances it. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: moment => void (offset = Date.parse(moment) - Date.now()),
    advance: ms => void (offset += ms),
  };
}

/** Only loopback has an address, so no generated input leads anywhere else. */
async function loopbackOnly(host) {
  const address = host === 'localhost' ? '127.0.0.1' : host;
  if (/^(127(\.\d+){3}|::1)$/.test(address)) return [{ address }];
  throw Object.assign(new Error(`${host} is unknown.`), { code: 'ENOTFOUND' });
}

/** The real server on a loopback port, with a database of its own. */
export async function startRealServer(options = {}) {
  const databaseName = `unbolt_test_${randomUUID().slice(0, 8)}`;
  const database = await connectDatabase(await ensureDatabase(databaseName));
  await migrate(database);
  const clock = movableClock();
  const secretKey = randomUUID();
  const mediaDir = join(tmpdir(), databaseName);
  const media = new FolderStore(mediaDir);
  const app = await createServer({
    database,
    clock,
    media,
    secretKey,
    lookUp: loopbackOnly,
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const newPerson = role => ({
    login: `${role}-${randomUUID().slice(0, 8)}@example.com`,
    name: `Test ${role}`,
    password: PASSWORD,
  });

  /** A new company. `owner` and what `add(role)` gives are signed-in API clients. */
  async function newCompany(details = {}) {
    const person = newPerson('owner');
    const { companyId } = await createCompany(
      database,
      {
        name: 'North Yard',
        timeZone: 'Asia/Vladivostok',
        currency: 'RUB',
        owner: person,
        ...details,
      },
      clock.now(),
    );
    async function add(role, who = {}) {
      const added = { ...newPerson(role), ...who };
      await database.transaction(transaction =>
        addMember(transaction, { ...added, companyId, role }),
      );
      return signIn(url, added, companyId);
    }
    return { id: companyId, owner: await signIn(url, person, companyId), add };
  }

  async function stop() {
    app.server.closeAllConnections();
    await app.close();
    await database.close();
    await dropDatabase(databaseName);
    await rm(mediaDir, { recursive: true, force: true });
  }

  return {
    url,
    app,
    database,
    clock,
    media,
    mediaDir,
    secretKey,
    newCompany,
    stop,
  };
}
