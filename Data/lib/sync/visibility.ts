import { type Kind, kindNames, kinds } from '../records/kinds';
import { can, serializeFor, type Standing } from '../rights';
import type { SocketMessage } from './schema';

/** Those of the wanted kinds that a member's change feed carries. */
export const visibleKinds = (
  standing: Standing,
  wanted: readonly Kind[] = kindNames,
) => wanted.filter(kind => can(standing, kinds[kind].right));

/** A socket message, cut to the records and fields that a member may see. */
export function frameFor(standing: Standing, message: SocketMessage): string {
  if (message.type === 'position') return JSON.stringify(message);
  const visible = visibleKinds(standing);
  const data = message.data.filter(({ kind }) => visible.includes(kind));
  return serializeFor(standing, { ...message, data });
}
