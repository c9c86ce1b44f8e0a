import * as z from 'zod';

import { requiredText } from '../fields';

/** What a one-time link is for. Each is also the link's path. */
export const linkPurposes = ['setup', 'join', 'reset'] as const;
export type LinkPurpose = (typeof linkPurposes)[number];

export const linkSecret = requiredText(200).describe(
  'What follows the # of the link.',
);

export const linkSchema = z.object({ secret: linkSecret });

/** Browsers send no fragment, so the secret reaches no access log and no referrer. */
export const oneTimeLink = (
  serverUrl: string,
  purpose: LinkPurpose,
  secret: string,
) => `${serverUrl.replace(/\/+$/, '')}/${purpose}#${secret}`;
