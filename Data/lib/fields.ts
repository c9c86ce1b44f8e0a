import * as z from 'zod';

import { MAX_MONEY } from './money';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const id = z.guid().toLowerCase();
export const moment = z.iso.datetime();
export const day = z.iso.date().regex(/^[12]/);
export const version = z.int32().min(1);
export const money = z.int().min(0).max(MAX_MONEY, 'money_too_big');

const storable = (string: z.ZodString, maxLength: number) =>
  string
    .trim()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'bad_character');

export const text = (maxLength: number) => storable(z.string(), maxLength);

/** Measured after the change of case, which makes some letters longer. */
export const capitals = (maxLength: number) =>
  storable(z.string().toUpperCase(), maxLength);

export const requiredText = (maxLength: number) => text(maxLength).min(1);

/** An article or a shelf code: whatever fits on a tag. */
export const code = requiredText(40).regex(/^[^\t\r\n]*$/, 'bad_character');

/** Query strings carry text, while the app passes real values. */
export const queryFlag = z.union([z.boolean(), z.stringbool()]);
