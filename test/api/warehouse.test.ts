import { afterAll, describe } from 'vitest';

import { startFakeServer } from '../support/fakeServer';
import { startRealServer } from '../support/realServer';
import { documentTests } from './warehouse/documents';
import { intakeTests } from './warehouse/intakes';
import { labelBatchTests } from './warehouse/labelBatches';
import { stocktakeTests } from './warehouse/stocktakes';

const servers = {
  real: await startRealServer(),
  fake: await startFakeServer(),
};

describe.for(Object.entries(servers))('the %s server', ([, server]) => {
  afterAll(server.stop);
  describe('stocktakes', () => stocktakeTests(server));
  describe('intakes', () => intakeTests(server));
  describe('labels', () => labelBatchTests(server));
  describe('documents', () => documentTests(server));
});
