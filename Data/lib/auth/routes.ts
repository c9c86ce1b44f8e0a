import * as z from 'zod';

import { id, requiredText } from '../fields';
import { memberFields } from '../members/schema';
import { route } from '../route';
import { linkSecret } from './links';
import {
  accountSchema,
  credentialFields,
  newPassword,
  signedInDeviceSchema,
  tokensSchema,
} from './schema';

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
      phoneModel: requiredText(100)
        .optional()
        .describe('Names the phone app among signed-in devices.'),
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

export const accountRoutes = {
  changeName: route({
    method: 'PUT',
    path: '/me',
    summary: "Change one's own name, in each of one's companies",
    access: 'user',
    input: { name: memberFields.name },
    reply: z.object({}),
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    summary: "Change one's own password, and end one's other sessions",
    access: 'user',
    input: { currentPassword: credentialFields.password, newPassword },
    reply: z.object({}),
  }),
  listDevices: route({
    method: 'GET',
    path: '/me/devices',
    summary: "One's own signed-in devices, the last used first",
    access: 'user',
    input: {},
    reply: z.object({ data: z.array(signedInDeviceSchema) }),
  }),
  signOutDevices: route({
    method: 'POST',
    path: '/me/devices/sign-out',
    summary: "Sign out one of one's other devices, or all of them",
    access: 'user',
    input: { id: id.optional() },
    reply: z.object({}),
  }),
  openPasswordReset: route({
    method: 'POST',
    path: '/auth/reset/open',
    summary: 'Whose password a reset link sets',
    access: 'anyone',
    input: { secret: linkSecret },
    reply: z.object({ login: z.string() }),
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a password by a reset link, and end every session',
    access: 'anyone',
    input: { secret: linkSecret, newPassword },
    reply: z.object({}),
  }),
};
