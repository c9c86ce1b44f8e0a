import { afterAll, describe } from 'vitest';

import { startFakeServer } from '../support/fakeServer';
import { startRealServer } from '../support/realServer';
import { documentTests } from './warehouse/documents';

const servers = {
  real: await startRealServer(),
  fake: await startFakeServer(),
};

describe.for(Object.entries(servers))('the %s server', ([, server]) => {
  afterAll(server.stop);
  describe('documents', () => documentTests(server));
});
