import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { exportTests } from './feeds/exports';
import { formatTests } from './feeds/formats';
import { publishingTests } from './feeds/publishing';
import { streamingTests } from './feeds/streaming';

const server = await startRealServer({ logLevel: 'fatal' });
afterAll(server.stop);

describe('export', () => exportTests(server));
describe('formats', () => formatTests(server));
describe('publishing', () => publishingTests(server));
describe('a long file', () => streamingTests(server));
