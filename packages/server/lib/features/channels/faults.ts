import { type ChannelFault, faultOf } from '@unbolt/data/channels/fault';
import { Problem } from '@unbolt/data/Problem';
import { MailError } from '@unbolt/integration-mail/Account';

const MAX_DETAIL = 300;

/** Text from outside, as PostgreSQL can keep it. */
export const storable = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\0\p{Cs}]/gu, '');

export const storableFault = ({ code, detail }: ChannelFault) =>
  faultOf(code, storable(detail, MAX_DETAIL));

/** Why a connection to a mail server or a provider failed. */
export function faultOfError(error: unknown): ChannelFault {
  if (error instanceof MailError) return faultOf(error.fault, error.message);
  if (error instanceof Problem) return faultOf('private_address');
  const { code, message, cause } = error as NodeJS.ErrnoException;
  if (cause) return faultOfError(cause);
  if (code === 'ENOTFOUND') return faultOf('unknown_host');
  if (code === 'ERR_INVALID_URL') return faultOf('wrong_address');
  // Nodemailer replaces the codes of TLS errors, and keeps their words.
  if (/SSL routines/.test(message)) return faultOf('no_encryption');
  if (/certificate/.test(message)) return faultOf('bad_certificate', message);
  return faultOf('unreachable');
}
