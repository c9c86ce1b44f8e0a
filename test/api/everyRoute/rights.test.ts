import { afterAll, describe, expect, test } from 'vitest';

import { api, routeNames } from '@unbolt/data/api';
import { can, sectionOf, sections } from '@unbolt/data/rights';

import { send } from '../../support/apiClient';
import { startRealServer } from '../../support/realServer';
import { inputsFor, memberRoutes } from './samples';

const server = await startRealServer();
afterAll(server.stop);

const managers = ['owner', 'manager'];
const warehouse = [...managers, 'warehouse'];
const sales = [...managers, 'sales'];
const everyone = [...warehouse, 'sales'];

/**
 * Who may do what, and in which section, by URL and without looking at what
 * the routes declare. A `:` is any id. The first row that matches decides.
 */
const table = [
  ['GET /(company|today|photo-grant|changes|desks|warehouses(/:)?)', everyone],
  ['PUT /company', managers],
  ['(PUT /attachments/:(/thumbnail)?|GET /chats/:/file-grant)', everyone],
  ['GET /members(/:)?', everyone],
  ['\\w+ /notifications(/switches)?', everyone],
  ['\\w+ /(members/.+|invitations(/.+)?|first-steps|regions)', managers],

  ['GET /(items|shelves|search)(/count|/:|/:/history)?', everyone, 'stock'],
  ['GET /line-parts', everyone, 'stock'],
  ['(GET|PUT) /items/:/comments(/:)?', everyone, 'stock'],
  ['PUT /(items|shelves)/:', warehouse, 'stock'],
  [
    'POST /(shelves|items/(move|reprice|group|:/duplicate))',
    warehouse,
    'stock',
  ],
  ['POST /items/:/(delete|restore)', managers, 'stock'],
  ['\\w+ /imports(/.+)?', managers, 'stock'],
  ['\\w+ /(feeds|exports)(/.+)?', managers, 'stock'],
  ['GET /export-groups', warehouse, 'stock'],
  ['PUT /warehouses/:', managers, 'stock'],
  ['\\w+ /items/:/photos/.+', warehouse, 'stock'],
  ['\\w+ /(label-batches/.+|labels/unprinted|part-names)', warehouse, 'stock'],

  ['GET /donors(/count|/:|/:/history)?', everyone, 'donors'],
  ['PUT /donors/:', warehouse, 'donors'],
  ['\\w+ /donors/:/photos/.+', warehouse, 'donors'],
  ['GET /donors/:/payback', managers, 'donors'],

  ['\\w+ /(intakes(/.+)?|points|donors/:/suggestions)', warehouse, 'intake'],
  ['\\w+ /(stocktakes|shelves/:/stocktake)(/.+)?', warehouse, 'stocktake'],

  ['\\w+ /documents(/:(/post|/cancel)?)?', everyone, 'documents'],
  ['POST /items/:/reserve', sales, 'deals'],
  ['\\w+ /deals(/[^/]+){0,2}', sales, 'deals'],
  [
    '\\w+ /customers(/count|/:(/top-up|/withdraw|/ledger.*)?)?',
    sales,
    'customers',
  ],
  ['\\w+ /calls(/.+)?', sales, 'customers'],
  ['\\w+ /(deliveries(/.+)?|carriers)', sales, 'deliveries'],
  ['GET /channels(/:)?', sales, 'customers'],
  ['POST /messages/:/retry', sales, 'customers'],
  ['\\w+ /channels/.+', managers, 'customers'],
  ['\\w+ /(cash|desks)(/.+)?', managers, 'cash'],
  ['GET /site', everyone],
  ['PUT /site', managers],
  ['\\w+ /kit-(offers|requests|orders)(/.+)?', sales, 'storefront'],
  ['GET /analytics/.+', managers, 'analytics'],

  ['\\w+ /chats(/unread|/direct|/:/members)?', everyone, 'chats'],
  ['(PUT /chats/:|GET /messages|\\w+ /chat-folders.*)', everyone, 'chats'],
  ['\\w+ /customer-chats(/.+)?', sales, 'customers'],
  // The chat itself says which section these need.
  ['\\w+ /chats/:(/mute|/read|/messages(/:)?)?', everyone],
  ['POST /messages/:/(label|forward)', everyone],
  ['\\w+ /tasks(/.+)?', everyone, 'tasks'],
  ['(GET|PUT) /(time-marks|shifts)(/.+)?', everyone, 'time'],
  ['(POST /time-marks/.+|GET /timesheet(/export)?)', managers, 'time'],
];

const rowOf = name => {
  const request = `${api[name].method} ${api[name].path.replace(/:\w+/g, ':')}`;
  return table.find(([pattern]) => new RegExp(`^${pattern}$`).test(request));
};

/** A route that has no row yet is held to what it declares. */
function ruleFor(name) {
  const { access } = api[name];
  const [, roles, section] = rowOf(name) ?? [
    '',
    everyone.filter(role => can({ role, enabledSections: sections }, access)),
    sectionOf(access),
  ];
  return { roles, section };
}

const company = await server.newCompany();
const { owner } = company;
const members = { owner };
for (const role of everyone.slice(1)) members[role] = await company.add(role);

/** The ids are new ones, so a request that is let in mostly finds nothing. */
async function verdict(client, name) {
  const { status, body } = await client.attempt(name, inputsFor(name)[0]);
  return [200, 404, 422].includes(status) ? 'let in' : `${status} ${body.code}`;
}

test('every row of the table decides for some route', () => {
  expect(table.filter(row => !memberRoutes.map(rowOf).includes(row))).toEqual(
    [],
  );
});

test('the generated inputs are valid', () => {
  for (const name of routeNames) api[name].input.parse(inputsFor(name)[0]);
  expect(inputsFor('repriceItems')).toEqual([{ ids: [expect.any(String)] }]);
});

test('nothing that the table covers is open to anyone', () => {
  const open = routeNames.filter(name => !memberRoutes.includes(name));
  expect(open.filter(rowOf)).toEqual([]);
});

test.for(routeNames.filter(name => api[name].access !== 'anyone'))(
  '%s needs a token',
  async name => {
    for (const headers of [{}, { authorization: `Bearer x${owner.token}` }]) {
      const { status, body } = await send(
        server.url,
        name,
        inputsFor(name)[0],
        {
          'x-company-id': company.id,
          ...headers,
        },
      );
      expect([status, body.code]).toEqual([401, 'session_expired']);
    }
  },
);

test.for(memberRoutes)('%s lets in only its roles', async name => {
  for (const role of everyone) {
    expect(await verdict(members[role], name), role).toBe(
      ruleFor(name).roles.includes(role) ? 'let in' : '403 forbidden',
    );
  }
});

describe('sections', async () => {
  const { owner: chooser } = await server.newCompany();
  const sectionFor = name => ruleFor(name).section;

  async function expectVerdicts(section, enabledSections, expected) {
    await chooser.call('saveCompany', { enabledSections });
    for (const name of memberRoutes.filter(
      each => sectionFor(each) === section,
    )) {
      expect(await verdict(chooser, name), name).toBe(expected);
    }
  }

  test.for([...new Set(memberRoutes.map(sectionFor))].filter(Boolean))(
    'the routes of %s need that section, and no other',
    async section => {
      const others = sections.filter(other => other !== section);
      await expectVerdicts(section, others, '403 section_disabled');
      await expectVerdicts(section, [section], 'let in');
    },
  );

  test('Home and Settings work with every section off', () =>
    expectVerdicts(undefined, [], 'let in'));
});
