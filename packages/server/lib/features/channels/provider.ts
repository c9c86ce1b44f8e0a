import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';
import type { OutboundEvent } from '@unbolt/integration-gateway/events';

import type { Outbound } from '../../Outbound';
import { faultOfError, storableFault } from './faults';
import type { Line } from './Line';

/** Gives null if the provider took the event, or else why not. */
export async function tryProvider(
  outbound: Outbound,
  { providerUrl, secret }: Line,
  signal: AbortSignal,
  { id, event }: { id: string; event: OutboundEvent },
): Promise<ChannelFault | null> {
  if (!providerUrl) return faultOf('no_address');
  if (!secret) return faultOf('secret_lost');
  const { postEvent } = await import('@unbolt/integration-gateway/postEvent');
  const fault = await postEvent(
    {
      url: providerUrl,
      secret,
      fetch: (url, request) => outbound.fetch(url, { ...request, signal }),
    },
    id,
    event,
  ).catch(faultOfError);
  return fault && storableFault(fault);
}
