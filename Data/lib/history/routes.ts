import { id } from '../fields';
import { pageOf, paging, route } from '../route';
import { historyEntrySchema } from './schema';

export const historyRoutes = {
  listItemHistory: route({
    method: 'GET',
    path: '/items/:id/history',
    summary: 'Who changed an item and how, newest first',
    access: 'stock.read',
    follows: ['item'],
    input: { id, ...paging },
    reply: pageOf(historyEntrySchema),
  }),
  listDonorHistory: route({
    method: 'GET',
    path: '/donors/:id/history',
    summary: 'Who changed a donor and how, newest first',
    access: 'donors.read',
    follows: ['donor'],
    input: { id, ...paging },
    reply: pageOf(historyEntrySchema),
  }),
};
