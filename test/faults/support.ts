import { hash } from 'node:crypto';

import { checkDatabase } from '@unbolt/server/check/checkDatabase';

const { SEED = '2027' } = process.env;

/** Each actor has dice of its own, so its choices do not depend on who ran first. */
export function diceOf(actor) {
  let throws = 0;
  const below = limit =>
    hash('sha1', `${SEED} ${actor} ${throws++}`, 'buffer').readUInt32BE() %
    limit;
  return { below, pick: choices => choices[below(choices.length)] };
}

export const atOnce = (length, run) =>
  Promise.all(Array.from({ length }, (_, index) => run(index)));

export async function breachesIn({ database }) {
  const found = [];
  await checkDatabase(database, breach => found.push(breach));
  return found;
}
