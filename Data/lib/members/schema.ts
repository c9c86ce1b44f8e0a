import * as z from 'zod';

import { id, moment, requiredText, text } from '../fields';
import { recordOf } from '../records/record';
import { roles } from '../rights';

export const memberFields = { role: z.enum(roles), name: requiredText(100) };

export const memberSchema = recordOf({
  userId: id,
  ...memberFields,
  removedAt: moment
    .nullable()
    .describe('A removed member keeps their name on what they did.'),
});
export type Member = z.infer<typeof memberSchema>;

export const invitationFields = {
  role: memberFields.role,
  name: text(100).describe('Who it is for. They may correct it.'),
};

export const MAX_INVITATION_DAYS = 30;

/** It is removed when it is used or revoked. Its secret is derived, never stored. */
export const invitationSchema = recordOf({
  ...invitationFields,
  makerId: id.describe('A user.'),
  makerName: z.string(),
  expiresAt: moment,
});
export type Invitation = z.infer<typeof invitationSchema>;
