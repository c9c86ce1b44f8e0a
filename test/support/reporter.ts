import { StandInProvider } from '../../dev/provider/StandInProvider';

/** A phone system or a carrier, which takes no replies. Gives a way to post its events, which gives the status. */
export async function connectReporter(server, owner, kind, name = kind) {
  const { id } = await owner.create('saveGateway', { kind, name });
  const { secret } = await owner.call('getChannelSecret', { channelId: id });
  const provider = new StandInProvider();
  provider.link(id, `${server.url}/api/gateway/${id}`, secret);
  return async (type, data) => (await provider.post(id, { type, data })).status;
}
