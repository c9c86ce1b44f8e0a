import { Problem, type ProblemDocument } from '@unbolt/data/Problem';
import type { ProblemCode } from '@unbolt/data/problemTypes';

import type { failures } from '@app/locales/en/failures';

import { reportFault } from './faults';

/** Why a request gave no reply: the server's refusal, or something on the way. */
export interface Failure extends Partial<
  Pick<ProblemDocument, 'status' | 'params' | 'errors' | 'record'>
> {
  code: ProblemCode | keyof typeof failures;
}

export class RequestError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof RequestError) return error.failure;
  if (error instanceof Problem) return error.document;
  reportFault(error);
  return { code: 'unexpected' };
}

/** The server may or may not have done it, so it is safe to repeat only under the same key. */
export const isUndecided = ({ status }: Failure) =>
  status === undefined || status === 429 || status >= 500;

/** The server has judged the request itself. An expired session says nothing about it. */
export const isRefusal = (failure: Failure) =>
  !isUndecided(failure) && failure.status !== 401;

/** The device is further along the change feed than the server: a backup was restored. */
export const isUnknownCursor = ({ errors }: Failure) =>
  Boolean(errors?.some(({ field }) => field === 'cursor'));

export const sessionExpired = () =>
  new RequestError({ code: 'session_expired', status: 401 });
