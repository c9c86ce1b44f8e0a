import { afterAll, describe } from 'vitest';

import { startPhotoSite } from '../support/imports';
import { startRealServer } from '../support/realServer';
import { fileTests } from './imports/files';
import { jobTests } from './imports/jobs';
import { ruleTests } from './imports/rules';
import { sampleTests } from './imports/samples';

const server = await startRealServer({ privateNetworks: ['127.0.0.1'] });
const site = await startPhotoSite();
afterAll(() => Promise.all([server.stop(), site.stop()]));

describe('the samples', () => sampleTests(server, site));
describe('rules', () => ruleTests(server));
describe('files', () => fileTests(server, site));
describe('the job', () => jobTests(server, site));
