import * as z from 'zod';

import { route } from '../route';
import { companyFields, companySchema } from './schema';

export const companyRoutes = {
  getCompany: route({
    method: 'GET',
    path: '/company',
    summary: 'The company',
    access: 'member',
    kind: 'company',
    input: {},
    reply: companySchema,
  }),
  saveCompany: route({
    method: 'PUT',
    path: '/company',
    summary: "Change the company's details or sections",
    access: 'company.manage',
    kind: 'company',
    input: z.object(companyFields).partial().shape,
    reply: companySchema,
  }),
};
