import type {
  CommandName,
  Input,
  ReadName,
  Reply,
  UploadName,
} from '@unbolt/data/api';
import { foundCompany } from '@unbolt/data/companies/founding';
import { serverActor } from '@unbolt/data/companies/membership';
import type { ProblemDocument } from '@unbolt/data/Problem';
import type { Draft } from '@unbolt/data/records/kinds';
import { newId } from '@unbolt/data/records/record';
import { Work } from '@unbolt/data/records/Work';
import type { Role } from '@unbolt/data/rights';

import { FAKE_PASSWORD } from './FakeAccounts';
import { FakeCompany } from './FakeCompany';
import type { FakeServer } from './FakeServer';
import { MemoryStorage } from './MemoryStorage';

interface Person {
  /** An email in lower case. One that has an account joins with it. */
  login?: string;
  name?: string;
}

function addMember(
  server: FakeServer,
  company: FakeCompany,
  role: Role,
  {
    login = `${role}-${newId().slice(-8)}@example.com`,
    name = `Test ${role}`,
  }: Person = {},
) {
  const userId = server.accounts.userFor(login, name).id;
  const { storage } = company;
  const work = new Work(
    storage,
    serverActor(storage.get('company', company.id)),
    server.now(),
  );
  const member = work.create('member', {
    id: newId(),
    userId,
    role,
    name,
    removedAt: null,
  });
  storage.keepJournal(work);

  /** Acts as this member on a device of their own. Throws on a refusal. */
  async function call<Name extends ReadName | CommandName | UploadName>(
    route: Name,
    input?: Input<Name>,
  ) {
    const actor = company.membershipOf(member);
    const sent: object = JSON.parse(JSON.stringify(input ?? {}));
    const { status, body } = await server.run(actor, route, sent);
    if (status === 200) return body as Reply<Name>;
    throw new Error(`${route}: ${status} ${(body as ProblemDocument).detail}`);
  }

  /** A PUT under a new id. */
  const create = <Name extends CommandName>(
    route: Name,
    fields: Omit<Input<Name>, 'id'>,
  ) => call(route, { id: newId(), ...fields } as Input<Name>);

  return { ...member, login, password: FAKE_PASSWORD, call, create };
}

/** A company as `create-company` makes it, with a member of each role. */
export function seedCompany(
  server: FakeServer,
  details: Partial<Omit<Draft<'company'>, 'id'>> = {},
) {
  const id = newId();
  const storage = new MemoryStorage(() =>
    [...server.companies.values()].flatMap(other =>
      other.id === id ? [] : other.storage,
    ),
  );
  const company = new FakeCompany(id, storage, server.now);
  server.companies.set(id, company);

  const { work, warehouse, desk } = foundCompany(
    storage,
    {
      id,
      name: 'North Yard',
      timeZone: 'Asia/Vladivostok',
      currency: 'RUB',
      ...details,
    },
    server.now(),
  );
  storage.keepJournal(work);

  const add = (role: Role, person?: Person) =>
    addMember(server, company, role, person);
  const members = {
    owner: add('owner'),
    manager: add('manager'),
    warehouse: add('warehouse'),
    sales: add('sales'),
  };
  return { id, warehouseId: warehouse.id, deskId: desk.id, members, add };
}
