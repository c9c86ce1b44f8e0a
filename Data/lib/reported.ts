import { refuseFields } from './Problem';
import type { Work } from './records/Work';

const EARLIEST = Date.UTC(2000, 0);

/** When something that is told of afterwards took place. A clock that runs ahead cannot put it in the future. */
export function happenedAt({ now }: Work, told = now): string {
  const time = Date.parse(told);
  if (!(time >= EARLIEST)) refuseFields({ field: 'at', code: 'invalid' });
  return new Date(Math.min(time, Date.parse(now))).toISOString();
}
