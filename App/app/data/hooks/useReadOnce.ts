import type { Input, ReadName, Reply } from '@unbolt/data/api';

import { replies } from '../cache/replies';
import { type Failure, RequestError } from '../Failure';
import { useRuntime } from '../Runtime';

/** For a read that a tap or a scan starts. It throws when there is no reply. */
export function useReadOnce() {
  const { store } = useRuntime();
  return async <Name extends ReadName>(name: Name, input: Input<Name>) => {
    const { data, error } = await store.dispatch(
      replies.endpoints.read.initiate(
        { name, input },
        { subscribe: false, forceRefetch: true },
      ),
    );
    if (error) throw new RequestError(error as Failure);
    return data as Reply<Name>;
  };
}
