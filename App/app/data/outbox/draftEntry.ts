import { admit } from '@unbolt/data/admit';
import { api } from '@unbolt/data/api';
import type { Membership } from '@unbolt/data/companies/schema';
import { newId } from '@unbolt/data/records/record';
import { serializeFor } from '@unbolt/data/rights';

import { type Entry, patched, type Versioned } from './entries';
import { type Find, type QueuedName, queueRuleOf } from './queueRules';

/**
 * Checks a write as the server first will, and works out what it should do.
 * There is no entry for a change to a record that the device has never seen.
 */
export async function draftEntry(
  name: QueuedName,
  sent: object,
  member: Membership,
  find: Find,
): Promise<Omit<Entry, 'position'> | undefined> {
  const rule = queueRuleOf(name);
  const { kind } = api[name];
  if (!kind) return undefined;
  const input: object = admit(member, name, sent);
  const { id, baseVersion, ...fields } = input as {
    id: string;
    baseVersion?: number;
  };
  const current = await find(kind, id);
  if (!current && (baseVersion || !rule.blank)) return undefined;

  const now = new Date().toISOString();
  const patch = await rule.patch(fields, { current, member, now, find });
  const { companyId } = member;
  const stamp = { id, companyId, version: 0, createdAt: now, updatedAt: now };
  const before =
    current ??
    (JSON.parse(
      serializeFor(member, { ...rule.blank, ...stamp }),
    ) as Versioned);
  const record = patched(before, patch);
  return {
    id: newId(),
    key: newId(),
    queuedAt: now,
    name,
    input,
    title: rule.title(record),
    record,
    patch,
    isNew: !current,
    needs: rule.needs?.(input).flatMap(needed => needed ?? []) ?? [],
  };
}
