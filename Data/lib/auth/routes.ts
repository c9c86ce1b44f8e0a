import * as z from 'zod';

import { route } from '../route';
import { accountSchema, credentialFields, tokensSchema } from './schema';

const refreshToken = z
  .string()
  .max(500)
  .optional()
  .describe('A browser leaves it out and sends its cookie.');

export const authRoutes = {
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an email or a phone number',
    access: 'anyone',
    input: {
      ...credentialFields,
      useCookie: z
        .boolean()
        .optional()
        .describe('Keep the refresh token in an httpOnly cookie.'),
    },
    reply: tokensSchema,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'anyone',
    input: { refreshToken },
    reply: tokensSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    access: 'anyone',
    input: { refreshToken },
    reply: z.object({}),
  }),
  getAccount: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their companies',
    access: 'user',
    input: {},
    reply: accountSchema,
  }),
};
