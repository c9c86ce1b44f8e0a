import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { buyerChatTests } from './publicPages/buyerChat';
import { catalogueTests } from './publicPages/catalogue';
import { kitRequestTests } from './publicPages/kitRequests';

const server = await startRealServer();
afterAll(server.stop);

describe('the catalogue', () => catalogueTests(server));
describe('kit requests', () => kitRequestTests(server));
describe("the buyers' chat", () => buyerChatTests(server));
