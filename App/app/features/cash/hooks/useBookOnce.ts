import { useRef } from 'react';

import { newId } from '@unbolt/data/records/record';

import {
  type Failure,
  failureOf,
  isRefusal,
  RequestError,
} from '@app/data/Failure';
import { reportFault } from '@app/data/faults';
import { useRuntime } from '@app/data/Runtime';
import { DRAFT_FORMAT, storageFailed } from '@app/data/stored';
import { outlastDoubleTap } from '@app/hooks/doubleTap';

const wentThrough: Failure = { code: 'earlier_attempt_went_through' };

const isBooked = ({ code, errors }: Failure) =>
  code === wentThrough.code ||
  errors?.some(({ field }) => field === 'id' || field === 'entryId');

/**
 * For typed money, which no deal's version guards. The entry's id stays on disk
 * until the member hears that it is booked, and the server books an id once. So
 * a retry is safe also after the form was closed or the app restarted.
 */
export function useBookOnce(subject: string) {
  const runtime = useRuntime();
  const unansweredId = useRef<string>(undefined);

  async function book<Reply>(send: (entryId: string) => Promise<Reply>) {
    const disk = runtime.device.storage.open('unbolt-unanswered');
    const key = `${DRAFT_FORMAT} ${runtime.workspace().visit.author} ${subject}`;
    async function forget() {
      unansweredId.current = undefined;
      // The money is booked, and an id left behind costs only a warning.
      await disk.removeItem(key).catch(reportFault);
    }

    const id = (unansweredId.current ??=
      (await disk.getItem(key).catch(storageFailed)) ?? newId());
    await disk.setItem(key, id).catch(storageFailed);
    try {
      const reply = await send(id);
      await forget();
      return reply;
    } catch (error) {
      const failure = failureOf(error);
      if (isRefusal(failure)) unansweredId.current = undefined;
      if (!isBooked(failure)) throw error;
      await forget();
      throw new RequestError(wentThrough);
    }
  }

  return <Reply>(send: (entryId: string) => Promise<Reply>) =>
    outlastDoubleTap(book(send));
}
