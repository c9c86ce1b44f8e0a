import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { housekeepingTests } from './operations/housekeeping';
import { jobTests } from './operations/jobs';
import { runningTests } from './operations/running';

const server = await startRealServer({ logLevel: 'silent' });
afterAll(server.stop);

describe('housekeeping', () => housekeepingTests(server));
describe('jobs', () => jobTests(server));
// Last, as it stops the server.
describe('running', () => runningTests(server));
