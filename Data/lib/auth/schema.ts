import * as z from 'zod';

import { membershipSchema } from '../companies/schema';
import { id, moment, requiredText } from '../fields';
import { memberFields } from '../members/schema';

export const MIN_PASSWORD = 8;
const MAX_PASSWORD = 200;

export const credentialFields = {
  login: requiredText(200),
  password: z.string().min(1).max(MAX_PASSWORD),
};

export const newPassword = z.string().min(MIN_PASSWORD).max(MAX_PASSWORD);

export const newPersonSchema = z.object({
  name: memberFields.name,
  login: credentialFields.login,
  password: newPassword,
});

export const userSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const loginOf = ({ email, phone }: Pick<User, 'email' | 'phone'>) =>
  email ?? phone ?? '';

export const accountSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({
  token: z.string(),
  refreshToken: z.string().optional().describe('Absent when it is a cookie.'),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInDeviceSchema = z.object({
  id,
  name: z.string().describe('Empty when the device did not say.'),
  isPhone: z.boolean(),
  isCurrent: z.boolean(),
  usedAt: moment.describe('When it last renewed its access token.'),
});
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>;
