import { afterAll, describe, test } from 'vitest';

import { startFakeServer } from '../support/fakeServer';
import { startRealServer } from '../support/realServer';
import { expectSearchesToAgree } from './contract/agreement';
import { chatTests } from './contract/chats';
import { donorTests } from './contract/donors';
import { itemTests } from './contract/items';
import { placeTests } from './contract/places';
import { saleTests } from './contract/sales';
import { searchTests } from './contract/search';
import { syncTests } from './contract/sync';
import { taskTests } from './contract/tasks';
import { timeTests } from './contract/time';
import { timesheetTests } from './contract/timesheet';

const real = await startRealServer();
const fake = await startFakeServer();
afterAll(real.stop);
afterAll(fake.stop);

describe.for(Object.entries({ real, fake }))('the %s server', ([, server]) => {
  describe('items', () => itemTests(server));
  describe('warehouses and shelves', () => placeTests(server));
  describe('donors', () => donorTests(server));
  describe('search', () => searchTests(server));
  describe('sessions and sync', () => syncTests(server));
  describe('sales', () => saleTests(server));
  describe('chats', () => chatTests(server));
  describe('tasks', () => taskTests(server));
  describe('work time', () => timeTests(server));
});

describe('work time on the real server alone', () => timesheetTests(real));

test('search in memory and in PostgreSQL find the same cards in the same order', () =>
  expectSearchesToAgree(fake, real));
