import { isIP } from 'node:net';
import { domainToASCII } from 'node:url';

export interface MailServer {
  host: string;
  port: number;
  security: 'tls' | 'starttls' | 'none';
}

export interface Account {
  user: string;
  password: string;
  imap: MailServer;
  smtp: MailServer;
  /** The IP address to connect to for a host. It may refuse. */
  resolve(host: string): Promise<string>;
  /** Cuts whatever connection is open. */
  signal: AbortSignal;
}

/** What a mail server answered. Failures of the network are thrown as Node gives them. */
export class MailError extends Error {
  override name = 'MailError';

  constructor(
    readonly fault:
      | 'wrong_password'
      | 'wrong_address'
      | 'no_encryption'
      | 'sender_refused'
      | 'server_error'
      | 'deferred'
      | 'refused',
    words = '',
  ) {
    super(words);
  }
}

/** The options that IMAP and SMTP share. The certificate is checked against the name. */
export async function connectionTo(
  { host, port, security }: MailServer,
  { user, password, resolve, signal }: Account,
) {
  const address = await resolve(host);
  signal.throwIfAborted();
  return {
    host: address,
    port,
    servername: isIP(host) ? undefined : domainToASCII(host),
    secure: security === 'tls',
    auth: { user, pass: password },
    logger: false as const,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
  };
}
