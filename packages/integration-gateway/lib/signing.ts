import { randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { refuse } from '@unbolt/data/Problem';

export const newSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

/** A POST as Standard Webhooks has it. A repeat keeps its id and gets a new time. */
export function signedRequest(
  secret: string,
  id: string,
  event: object,
  at = new Date(),
) {
  const body = JSON.stringify({ ...event, timestamp: at.toISOString() });
  return {
    method: 'POST' as const,
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, at, body),
    },
  };
}

/** The JSON of a request whose signature is right and at most five minutes old. */
export function readSigned(
  secret: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
): unknown {
  try {
    return new Webhook(secret).verify(body, headers as Record<string, string>);
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      refuse('bad_signature', { reason: error.message });
    }
    refuse('malformed_request', { reason: 'the body is not JSON.' });
  }
}
