import * as z from 'zod';

import { membershipSchema } from '../companies/schema';
import { id, requiredText } from '../fields';

const MAX_PASSWORD = 200;

export const credentialFields = {
  login: requiredText(200),
  password: z.string().min(1).max(MAX_PASSWORD),
};

export const newPassword = z.string().min(8).max(MAX_PASSWORD);

export const userSchema = z.object({
  id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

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
