import { dequal } from 'dequal';
import * as z from 'zod';

import { id, moment, version } from '../fields';

// Version 7 ids sort by time, which keeps indexes compact and copies in order.
export { v7 as newId } from 'uuid';

const stampFields = {
  companyId: id,
  version,
  createdAt: moment,
  updatedAt: moment,
};

export type Stamp = z.infer<z.ZodObject<typeof stampFields>>;

export const recordOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object({ id, ...stampFields, ...shape });

/** The input of a PUT: any of the fields, and the version that the edit began from. */
export const editOf = <Shape extends z.ZodRawShape>(shape: Shape) => ({
  id,
  baseVersion: version.optional(),
  ...z.object(shape).partial().shape,
});

/** The part of `patch` that differs from `current`. */
export function changedFields<Fields extends object>(
  current: Fields,
  patch: Partial<Fields>,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const field in patch) {
    if (patch[field] !== undefined && !dequal(patch[field], current[field])) {
      changed[field] = patch[field];
    }
  }
  return changed;
}
