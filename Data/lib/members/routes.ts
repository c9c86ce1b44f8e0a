import { queryFlag } from '../fields';
import { pageOf, paging, route } from '../route';
import { memberSchema } from './schema';

export const memberRoutes = {
  listMembers: route({
    method: 'GET',
    path: '/members',
    summary: "The company's members, by name",
    access: 'member',
    kind: 'member',
    input: { withRemoved: queryFlag.optional(), ...paging },
    reply: pageOf(memberSchema),
  }),
};
