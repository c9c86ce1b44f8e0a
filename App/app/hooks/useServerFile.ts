import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type FileRouteName, type Input } from '@unbolt/data/api';

import { useNotices } from '@app/data/hooks/useNotices';
import { useRuntime } from '@app/data/Runtime';
import { useDevice } from '@app/device/Device';
import type { Files } from '@app/device/Files';

/** Fetches a file that the server makes in the user's language, then prints or saves it. */
export function useServerFile<Name extends FileRouteName>(route: Name) {
  const { i18n } = useTranslation();
  const { client } = useRuntime();
  const { files } = useDevice();
  const { tellFailure } = useNotices();
  const [isFetching, setIsFetching] = useState(false);

  /** Says whether the file was handed over. */
  async function fetchAnd(use: keyof Files, input: Input<Name>, name: string) {
    setIsFetching(true);
    try {
      const bytes: unknown = await client.request(
        route,
        { language: i18n.language, ...input },
        {
          isFile: true,
        },
      );
      await files[use]({
        name,
        type: api[route].mediaType,
        bytes: bytes as ArrayBuffer,
      });
      return true;
    } catch (error) {
      tellFailure(error);
      return false;
    } finally {
      setIsFetching(false);
    }
  }

  return { fetchAnd, isFetching };
}
