import * as z from 'zod';

import { linkSchema, linkSecret } from '../auth/links';
import {
  credentialFields,
  newPassword,
  newPersonSchema,
  userSchema,
} from '../auth/schema';
import { id, moment, queryFlag } from '../fields';
import { editOf } from '../records/record';
import { pageOf, paging, route, serverOnly } from '../route';
import {
  invitationFields,
  invitationSchema,
  MAX_INVITATION_DAYS,
  memberFields,
  memberSchema,
} from './schema';

const joined = z.object({ companyId: id });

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
  getMember: route({
    method: 'GET',
    path: '/members/:id',
    summary: 'A member',
    access: 'member',
    kind: 'member',
    input: { id },
    reply: memberSchema,
  }),
  getMemberLogin: route({
    method: 'GET',
    path: '/members/:id/login',
    summary: 'What a member signs in with',
    access: 'company.manage',
    input: { id },
    reply: userSchema.pick({ email: true, phone: true }),
  }),
  saveMember: route({
    method: 'PUT',
    path: '/members/:id',
    summary: "Change a member's name or role",
    access: 'company.manage',
    kind: 'member',
    input: editOf(memberFields),
    reply: memberSchema,
  }),
  removeMember: serverOnly(
    route({
      method: 'POST',
      path: '/members/:id/remove',
      summary: "End a member's access",
      access: 'company.manage',
      kind: 'member',
      input: { id },
      reply: memberSchema,
    }),
  ),
  startPasswordReset: serverOnly(
    route({
      method: 'POST',
      path: '/members/:id/password-reset',
      summary:
        "Start a reset of a member's password, in place of any earlier one",
      access: 'company.manage',
      input: { id },
      reply: z.object({ id, expiresAt: moment }),
    }),
  ),
  getResetLink: route({
    method: 'GET',
    path: '/me/password-resets/:id/link',
    summary: 'The secret of a password reset that one started',
    access: 'user',
    input: { id },
    reply: linkSchema,
  }),

  listInvitations: route({
    method: 'GET',
    path: '/invitations',
    summary: 'Invitations that can still be used, the oldest first',
    access: 'company.manage',
    kind: 'invitation',
    input: paging,
    reply: pageOf(invitationSchema),
  }),
  invite: route({
    method: 'POST',
    path: '/invitations',
    summary: 'Make an invitation for one person',
    access: 'company.manage',
    kind: 'invitation',
    input: {
      role: invitationFields.role,
      name: invitationFields.name.default(''),
      days: z.int().min(1).max(MAX_INVITATION_DAYS).default(7),
    },
    reply: invitationSchema,
  }),
  revokeInvitation: route({
    method: 'POST',
    path: '/invitations/:id/revoke',
    summary: 'Revoke an invitation',
    access: 'company.manage',
    input: { id },
    reply: z.object({}),
  }),
  getInvitationLink: route({
    method: 'GET',
    path: '/me/invitations/:id/link',
    summary: 'The secret of an invitation that one made',
    access: 'user',
    input: { id },
    reply: linkSchema,
  }),
  openInvitation: route({
    method: 'POST',
    path: '/join/open',
    summary: 'What an invitation link offers',
    access: 'anyone',
    input: { secret: linkSecret },
    reply: invitationSchema
      .pick({ role: true, name: true, makerName: true })
      .extend({ companyName: z.string() }),
  }),
  joinAsNewUser: route({
    method: 'POST',
    path: '/join/new-account',
    summary: 'Use an invitation, making an account',
    access: 'anyone',
    input: { secret: linkSecret, ...newPersonSchema.shape },
    reply: joined,
  }),
  joinWithAccount: route({
    method: 'POST',
    path: '/join/own-account',
    summary: 'Use an invitation with an account that one has',
    access: 'anyone',
    input: {
      secret: linkSecret,
      ...credentialFields,
      newPassword: newPassword
        .optional()
        .describe('Send it after the refusal `new_password_needed`.'),
    },
    reply: joined,
  }),
};
