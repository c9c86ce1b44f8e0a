import pg from 'pg';

const stateOf = (error: unknown) =>
  error instanceof pg.DatabaseError ? (error.code ?? '') : '';

/** The name of the unique constraint that a statement broke. */
export const brokenUnique = (error: unknown) =>
  stateOf(error) === '23505'
    ? (error as pg.DatabaseError).constraint
    : undefined;

export const isDeadlock = (error: unknown) => stateOf(error) === '40P01';

/** PostgreSQL could not read a value as its column's type. */
export const isBadValue = (error: unknown) => stateOf(error).startsWith('22');

const NETWORK_FAILURE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

export function isUnavailable(error: unknown): boolean {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return (
    // By its code alone: an error from an import's thread has lost its class.
    /^(08|28|3D|53|57P)/.test(code) ||
    NETWORK_FAILURE.test(code) ||
    // pg gives its own connection failures no code.
    /^Connection terminated|trying to connect$|not queryable$/.test(message)
  );
}
