import * as z from 'zod';

import { id } from '../fields';
import { type Kind, kindNames, type RecordOf } from '../records/kinds';

/** A record as it is now; `null` once it has been removed. */
export type Change = {
  [K in Kind]: {
    event: string;
    kind: K;
    id: string;
    record: RecordOf<K> | null;
  };
}[Kind];

/** Kinds whose events say more than "updated". */
const verbs: { [K in Kind]?: (record: RecordOf<K>) => string | undefined } = {
  call: ({ version }) => (version === 1 ? 'created' : undefined),
  message({ version, labelledAt, updatedAt }) {
    if (version === 1) return 'created';
    return labelledAt === updatedAt ? 'label' : undefined;
  },
};

export function changeOf<K extends Kind>(
  kind: K,
  recordId: string,
  record: RecordOf<K> | null,
): Change {
  const verb = record ? (verbs[kind]?.(record) ?? 'updated') : 'removed';
  const event = `${kind.toLowerCase()}.${verb}`;
  return { event, kind, id: recordId, record } as Change;
}

export const changeSchema = z.object({
  event: z.string().describe('Such as item.updated or deal.updated.'),
  kind: z.enum(kindNames),
  id,
  record: z.looseObject({ id }).nullable(),
}) as unknown as z.ZodType<Change>;

/** A place in a company's changes. Cursors count up in commit order. */
export const feedCursor = z.string().regex(/^\d{0,15}$/);

/** The only message that a client sends, so that no token travels in a URL. */
export const socketHelloSchema = z.object({
  token: z.string(),
  companyId: id.optional(),
});
export type SocketHello = z.infer<typeof socketHelloSchema>;

export type SocketMessage =
  /** Sent first, and then as a heartbeat: everything after `cursor` will follow. */
  | { type: 'position'; cursor: string }
  /** All that the member may see between two cursors. */
  | { type: 'changes'; after: string; cursor: string; data: Change[] };

export const SOCKET_PATH = '/api/socket';
export const HEARTBEAT_MS = 20_000;

/** The close code after which a client should look at its session and rights again. */
export const ACCESS_CHANGED = 4001;
