import * as z from 'zod';

import { linkSecret } from '../auth/links';
import { newPersonSchema } from '../auth/schema';
import { text } from '../fields';
import { route } from '../route';
import {
  firstPlacesSchema,
  firstSteps,
  newCompanySchema,
  regionChoicesSchema,
  setupChoicesSchema,
} from './schema';

const language = z.enum(['en', 'ru']);

export const setupRoutes = {
  getSetup: route({
    method: 'GET',
    path: '/setup',
    summary: 'Whether the server has a company yet',
    access: 'anyone',
    input: {},
    reply: z.object({ isClaimed: z.boolean() }),
  }),
  openSetup: route({
    method: 'POST',
    path: '/setup/open',
    summary: 'Check the set-up link, and list time zones and currencies',
    access: 'anyone',
    input: {
      secret: linkSecret,
      language,
      deviceTimeZone: text(60),
    },
    reply: setupChoicesSchema,
  }),
  claimServer: route({
    method: 'POST',
    path: '/setup',
    summary: "Make the server's first company and its owner",
    access: 'anyone',
    input: {
      secret: linkSecret,
      ...newCompanySchema.shape,
      ...firstPlacesSchema.shape,
      owner: newPersonSchema,
    },
    reply: z.object({}),
  }),
  getRegionChoices: route({
    method: 'GET',
    path: '/regions',
    summary: 'The time zones and currencies that the company can change to',
    access: 'company.manage',
    input: { language },
    reply: regionChoicesSchema.extend({
      isFixed: z.boolean().describe('It has payments, so neither can change.'),
    }),
  }),
  getFirstSteps: route({
    method: 'GET',
    path: '/first-steps',
    summary: 'What a new company has done so far',
    access: 'company.manage',
    follows: ['item', 'shelf', 'member', 'company'],
    input: {},
    reply: z.object({
      done: z.record(z.enum(firstSteps), z.boolean()),
      isTrading: z.boolean().describe('It has a team, and has sold a part.'),
    }),
  }),
};
