import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { buyerChat } from './publicPages/buyerChat';
import { catalogue } from './publicPages/catalogue';
import { kitRequests } from './publicPages/kitRequests';

const server = await startRealServer();
afterAll(server.stop);

describe('the catalogue', () => catalogue(server));
describe('kit requests', () => kitRequests(server));
describe("the buyers' chat", () => buyerChat(server));
