import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { api, isFileRoute } from '@unbolt/data/api';
import { kindNames } from '@unbolt/data/records/kinds';
import { newId } from '@unbolt/data/records/record';
import { mediaTypes } from '@unbolt/data/route';

import { listenAs } from '../../support/liveSocket';
import { startRealServer } from '../../support/realServer';
import { contentsOf } from './fileContents';
import {
  fieldsOf,
  inputsFor,
  isRead as isGet,
  kindAt,
  memberRoutes,
  variedInputsFor,
} from './samples';
import { COST, tradingYard } from './tradingYard';

const server = await startRealServer();
afterAll(server.stop);

// An export is a read that is sent as a POST.
const isRead = name => isGet(name) || isFileRoute(name);
const reads = memberRoutes.filter(isRead);
const writes = memberRoutes.filter(name => !isRead(name));

/** Every row that a company has, in every table. */
async function rowsOf({ id }) {
  const run = async query => (await query.execute(server.database.sql)).rows;
  // Or it might happen by itself between two looks.
  await run(sql`select fold_stock_totals()`);
  const tables = await run(sql`
    select table_name as name from information_schema.columns
    where column_name = 'companyId' order by 1`);
  const selects = tables.map(
    ({ name }) =>
      sql`select ${name}::text || kept as row from ${sql.id(name)} kept where "companyId" = ${id}`,
  );
  return run(sql`${sql.join(selects, sql` union all `)} order by 1`);
}

const ours = await tradingYard(server);
const { owner, idsOf } = ours;

// A PDF is slow to read, and shows only the record that it is asked for.
const questions = reads
  .filter(name => api[name].mediaType !== mediaTypes.pdf)
  .flatMap(name =>
    variedInputsFor(name, { idsOf }).map(input => [name, input]),
  );
const askedAt = server.clock.now();
const askAll = async () => {
  // Some replies hold the time, so each round is asked at the same moment.
  const clock = vi.spyOn(server.clock, 'now').mockReturnValue(askedAt);
  const answers = [];
  for (const question of questions) {
    answers.push([
      ...question,
      await contentsOf(await owner.attempt(...question)),
    ]);
  }
  clock.mockRestore();
  return answers;
};
const answersWhenAlone = await askAll();

const theirs = await tradingYard(server);
const theirRows = await rowsOf(theirs);

test('no list, search or figure changes when another company starts trading', async () => {
  expect(await askAll()).toEqual(answersWhenAlone);
});

test.for(memberRoutes)(
  '%s is closed to a member of another company',
  async name => {
    const [input] = inputsFor(name, theirs);
    const { status, body } = await owner.attempt(name, input, {
      'x-company-id': theirs.id,
    });
    expect([status, body.code]).toEqual([404, 'not_a_member']);
  },
);

const isTakenByUs = ({ errors = [] }) =>
  errors.some(
    ({ value }) =>
      ours.allIds().includes(value) && theirs.allIds().includes(value),
  );

// A photo is no record: its id means something only inside its company's folder.
const idFields = memberRoutes.flatMap(name =>
  fieldsOf(name).flatMap(({ path, isId }) =>
    isId && !path.startsWith('photoId') ? [[name, path]] : [],
  ),
);

test.for(idFields)(
  "%s gives nothing for another company's %s",
  async ([name, path]) => {
    const [theirId] = theirs.idsOf(kindAt(name, path));
    const generate = isRead(name) ? inputsFor : variedInputsFor;

    for (const input of generate(name, {
      idsOf,
      values: { [path]: theirId },
    })) {
      const answer = await ours.attempt(owner, name, input);
      const { status, body } = answer;
      if (status === 404 || !theirs.allIds().includes(theirId)) continue;

      const sent = JSON.stringify(input);
      const sendWith = id =>
        ours.attempt(owner, name, JSON.parse(sent.replaceAll(theirId, id)));

      if (!isRead(name) && (status === 200 || isTakenByUs(body))) {
        // The field names a new record of some other kind, so that kind's ids must fail.
        const statuses = [];
        for (const kind of kindNames) {
          statuses.push((await sendWith(theirs.idsOf(kind)[0])).status);
        }
        return expect(statuses, sent).toContain(404);
      }

      // It is a filter that matches nothing, or a refusal for some other reason.
      expect(status, sent).toBe(isRead(name) ? 200 : 422);
      expect(body.data ?? [], sent).toEqual([]);
      expect(await contentsOf(answer), sent).toEqual(
        await contentsOf(await sendWith(newId())),
      );
    }
  },
);

test("none of that changed a row of the other company's", async () => {
  expect(theirRows.length).toBeGreaterThan(theirs.allIds().length);
  expect(await rowsOf(theirs)).toEqual(theirRows);
});

describe('all that a member is sent, by every route, the feed and the socket', () => {
  const spelledAnyhow = [...String(COST)].join('[\\s.,]?');
  const costs = new RegExp(`"\\w*(cost|payback)\\w*":|${spelledAnyhow}`, 'i');
  const amounts = /"(refundAmount|refundDue|total|balance|amount)":/;

  /** Tries every route in a yard of their own. Gives each reply and frame, by its source. */
  async function everythingSentTo(role) {
    const yard = await tradingYard(server);
    const client = await yard.add(role);
    const socket = await listenAs(server.url, client);
    await theirs.addItem();
    await yard.sell(await yard.addItem({ cost: COST, price: 100 }));

    const sent = [];
    // A change to the company closes its sockets, so that comes last.
    const isLast = name => api[name].access === 'company.manage';
    for (const names of [
      reads,
      writes.filter(name => !isLast(name)),
      writes.filter(isLast),
    ]) {
      await socket.catchUp();
      for (const name of names) {
        for (const input of variedInputsFor(name, yard)) {
          const answer = await yard.attempt(client, name, input);
          const { status, body } = answer;
          expect(status, `${name} ${JSON.stringify(input)}`).toBeLessThan(500);
          if (status === 200) api[name].reply.parse(body);
          sent.push([
            `${name} ${status}`,
            JSON.stringify(await contentsOf(answer)),
          ]);
        }
      }
    }
    sent.push(['socket', JSON.stringify(socket.frames)]);

    const sourcesOf = pattern => [
      ...new Set(
        sent.flatMap(([source, text]) => (text.match(pattern) ? source : [])),
      ),
    ];
    expect(sourcesOf(theirs.allIds().join('|'))).toEqual([]);
    return sourcesOf;
  }

  test('a manager is sent costs in each of these ways', async () => {
    const sourcesOf = await everythingSentTo('manager');
    expect(sourcesOf(costs)).toEqual(
      expect.arrayContaining([
        'search 200',
        'saveItem 409',
        'saveDonor 409',
        'listItemHistory 200',
        'listChanges 200',
        'socket',
      ]),
    );
    expect(sourcesOf(amounts)).toContain('getDocument 200');
  });

  test('a sales clerk is sent no cost', async () => {
    expect((await everythingSentTo('sales'))(costs)).toEqual([]);
  });

  test('a warehouse worker is sent no cost, and no amount of a deal or a return', async () => {
    const sourcesOf = await everythingSentTo('warehouse');
    expect(sourcesOf(costs)).toEqual([]);
    expect(sourcesOf(amounts)).toEqual([]);
    expect(sourcesOf('"article":')).toEqual(
      expect.arrayContaining(['saveItem 409', 'getDocument 200', 'socket']),
    );
  });
});
