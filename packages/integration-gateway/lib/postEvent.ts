import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';

import type { OutboundEvent } from './events';
import { signedRequest } from './signing';

interface Answer {
  status: number;
  body: AsyncIterable<Uint8Array> | null;
}

export interface Provider {
  url: string;
  secret: string;
  fetch(
    url: string,
    request: ReturnType<typeof signedRequest> & { redirect: 'manual' },
  ): Promise<Answer>;
}

const MAX_ANSWER_BYTES = 4096;

function codeOf(status: number): ChannelFault['code'] {
  if (status === 401 || status === 403) return 'wrong_secret';
  if (status === 413) return 'too_large';
  if (status === 400 || status === 422) return 'refused';
  if ([408, 409, 425, 429].includes(status)) return 'deferred';
  return status >= 500 ? 'server_error' : 'wrong_address';
}

async function reasonIn({ body }: Answer): Promise<string | undefined> {
  try {
    let start = Buffer.alloc(0);
    for await (const chunk of body ?? []) {
      start = Buffer.concat([start, chunk]);
      if (start.length > MAX_ANSWER_BYTES) return undefined;
    }
    const { reason } = JSON.parse(start.toString()) as { reason?: unknown };
    return typeof reason === 'string' ? reason : undefined;
  } catch {
    return undefined;
  }
}

/** Gives null once the provider has taken the event. Throws if it gave no answer. */
export async function postEvent(
  { url, secret, fetch }: Provider,
  id: string,
  event: OutboundEvent,
): Promise<ChannelFault | null> {
  const answer = await fetch(url, {
    ...signedRequest(secret, id, event),
    // A redirected POST becomes a GET, whose 200 would pass for a delivery.
    redirect: 'manual',
  });
  const { status } = answer;
  const reason = await reasonIn(answer);
  return status < 300
    ? null
    : faultOf(codeOf(status), reason ?? `HTTP ${status}`);
}
