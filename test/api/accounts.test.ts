import { afterAll, describe } from 'vitest';

import { startRealServer } from '../support/realServer';
import { invitations } from './accounts/invitations';
import { members } from './accounts/members';
import { passwords } from './accounts/passwords';
import { setup } from './accounts/setup';

const server = await startRealServer({ trustedProxies: '127.0.0.1' });
afterAll(server.stop);

describe('set-up', () => setup(server));
describe('members', () => members(server));
describe('invitations', () => invitations(server));
describe('passwords and devices', () => passwords(server));
