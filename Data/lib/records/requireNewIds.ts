import { refuseFields } from '../Problem';
import type { Kind } from './kinds';
import type { Match } from './Storage';
import type { Work } from './Work';

/** For commands that make several records under ids that the client chose. */
export async function requireNewIds<K extends Kind>(
  work: Work,
  kind: K,
  field: string,
  ids: readonly string[],
): Promise<void> {
  const [[used]] = await Promise.all([
    work.findAll(kind, { id: ids } as Match<K>, 'none'),
    work.requireNoNamesake(kind, field, ids),
  ]);
  const value = used?.id ?? ids.find((id, index) => ids.indexOf(id) !== index);
  if (value) refuseFields({ field, code: 'taken', value });
}
