import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { callTests } from './calls/calls';
import { deliveryTests } from './calls/deliveries';

const server = await startRealServer();
afterAll(server.stop);

describe('calls', () => callTests(server));
describe('deliveries', () => deliveryTests(server));
