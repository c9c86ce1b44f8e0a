import { useRef } from 'react';

import type { AccountRouteName, Input } from '@unbolt/data/api';

import { sendRequest } from '@app/data/http';
import { useDevice } from '@app/device/Device';

import type { Credentials, Door } from '../Door';

export function useDoor({ serverUrl, secret, signIn }: Door) {
  const { connection } = useDevice();
  const admitted = useRef<Credentials>(undefined);
  return {
    /** Calls one of the link's routes. */
    knock: <Name extends AccountRouteName>(
      name: Name,
      input: Omit<Input<Name>, 'secret'>,
    ) =>
      sendRequest(connection, name, { ...input, secret } as Input<Name>, {
        serverUrl,
      }),

    /** A link works once, so after a failed sign-in only that is tried again. */
    async enter(spendLink: () => Promise<Credentials>) {
      admitted.current ??= await spendLink();
      await signIn(serverUrl, admitted.current);
    },
  };
}
