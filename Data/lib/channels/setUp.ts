import { refuse, refuseFields } from '../Problem';
import type { Work } from '../records/Work';
import { type Channel, type ChannelKind, MAX_CHANNELS } from './schema';

/** The channel that a PUT changes, or nothing if there is room for it to make one. */
export async function loadChannelOf(work: Work, id: string, kind: ChannelKind) {
  const channel = await work.loadForEdit('channel', id);
  if (channel) {
    return channel.kind === kind
      ? channel
      : refuseFields({ field: 'kind', code: 'read_only' });
  }
  const others = await work.findAll('channel', {}, 'none');
  return others.length < MAX_CHANNELS
    ? undefined
    : refuse('too_many_channels', { limit: MAX_CHANNELS });
}

export const putChannel = (
  work: Work,
  before: Channel | undefined,
  fields: Pick<Channel, 'id' | 'kind' | 'name'> &
    Partial<Pick<Channel, 'sendFault'>>,
) =>
  before
    ? work.update('channel', before, fields)
    : work.create('channel', {
        archived: false,
        connectedAt: null,
        receiveFault: null,
        sendFault: null,
        ...fields,
      });

/** A mailbox that was added twice would bring each mail twice. */
export async function putMailbox(work: Work, id: string, address: string) {
  const before = await loadChannelOf(work, id, 'mail');
  const mailboxes = await work.findAll('channel', { kind: 'mail' }, 'none');
  const isTaken = mailboxes.some(
    other =>
      other.id !== id && other.name.toLowerCase() === address.toLowerCase(),
  );
  if (isTaken)
    refuseFields({ field: 'address', code: 'taken', value: address });
  return putChannel(work, before, { id, kind: 'mail', name: address });
}
