import { newId } from '@unbolt/data/records/record';
import { signedRequest } from '@unbolt/integration-gateway/signing';

/** A new telephony or carrier channel. Gives a way to post its signed events, which gives the status. */
export async function connectReporter(server, owner, kind, name = kind) {
  const { id } = await owner.create('saveGateway', { kind, name });
  const { secret } = await owner.call('getChannelSecret', { channelId: id });
  return async (type, data) => {
    const request = signedRequest(secret, newId(), { type, data });
    return (await fetch(`${server.url}/api/gateway/${id}`, request)).status;
  };
}
