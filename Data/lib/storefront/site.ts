import * as z from 'zod';

import { recordOf } from '../records/record';
import type { Section } from '../rights';

const MIN_SLUG = 3;
const MAX_SLUG = 40;

export const slug = z
  .string()
  .trim()
  .toLowerCase()
  .min(MIN_SLUG)
  .max(MAX_SLUG)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'not_slug')
  .describe("The company's name in its public address.");

export const siteFields = {
  slug,
  hasCatalogue: z.boolean(),
  hasChat: z.boolean(),
};

/** A company's public pages. It has no such record until they are first saved. */
export const siteSchema = recordOf(siteFields);
export type SiteFields = z.infer<z.ZodObject<typeof siteFields>>;

export const pageSections = {
  hasCatalogue: 'storefront',
  hasChat: 'customers',
} as const;
export type PublicPage = keyof typeof pageSections;

/** A page closes with its section, since nobody would see what buyers send. */
export const isOpen = (
  page: PublicPage,
  site: SiteFields,
  enabledSections: readonly Section[],
) => site[page] && enabledSections.includes(pageSections[page]);

export const numberedSlug = (name: string, number: number) =>
  `${name.slice(0, MAX_SLUG - 6).replace(/-$/, '')}-${number}`;

export function blankSite(latinName: string): SiteFields {
  const name = latinName
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG)
    .replace(/^-|-$/g, '');
  return {
    slug: name.length < MIN_SLUG ? `${name || 'auto'}-parts` : name,
    hasCatalogue: false,
    hasChat: false,
  };
}
