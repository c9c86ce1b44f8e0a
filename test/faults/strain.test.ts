import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { checkTests } from './check';
import { contentionTests } from './contention';
import { mediaStoreTests } from './mediaStore';
import { slowReaderTests } from './slowReaders';

const server = await startRealServer({ logLevel: 'silent' });
afterAll(server.stop);

describe('a failing media store', () => mediaStoreTests(server));
describe('slow readers', () => slowReaderTests(server));
describe('the check', () => checkTests(server));
describe('contention', () => contentionTests(server));
