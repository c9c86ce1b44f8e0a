import * as z from 'zod';

import { id, text } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route } from '../route';
import { donorFields, donorSchema } from './schema';

const q = text(200)
  .optional()
  .describe('Words of the car, its number, VIN or plate.');

export const donorRoutes = {
  listDonors: route({
    method: 'GET',
    path: '/donors',
    summary: 'Donor cars: the one whose number was typed, then newest first',
    access: 'donors.read',
    kind: 'donor',
    input: { q, ...paging },
    reply: pageOf(donorSchema),
  }),
  countDonors: route({
    method: 'GET',
    path: '/donors/count',
    summary: 'How many donor cars match',
    access: 'donors.read',
    follows: ['donor'],
    input: { q },
    reply: z.object({ count: z.int() }),
  }),
  getDonor: route({
    method: 'GET',
    path: '/donors/:id',
    summary: 'A donor car',
    access: 'donors.read',
    kind: 'donor',
    input: { id },
    reply: donorSchema,
  }),
  saveDonor: route({
    method: 'PUT',
    path: '/donors/:id',
    summary: 'Create a donor car (make and model are required) or change it',
    access: 'donors.edit',
    kind: 'donor',
    input: editOf(donorFields),
    reply: donorSchema,
  }),
};
