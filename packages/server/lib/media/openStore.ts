import type { S3ServiceException } from '@aws-sdk/client-s3';

import type { Settings } from '../settings';
import { SetupError } from '../SetupError';
import { FolderStore } from './FolderStore';
import type { MediaStore } from './MediaStore';

/** The store that the settings name, or one sentence on what to set. */
export async function openStore(settings: Settings): Promise<MediaStore> {
  const { S3_BUCKET: bucket, MEDIA_DIR: folder } = settings;
  const store = bucket
    ? new (await import('./S3Store')).S3Store(bucket, settings)
    : new FolderStore(folder);
  await store
    .check()
    .catch((error: Partial<S3ServiceException & NodeJS.ErrnoException>) => {
      const cause =
        error.$metadata?.httpStatusCode ?? error.code ?? error.message;
      throw new SetupError(
        bucket
          ? `Cannot use the bucket ${bucket} (${cause}): make it, or check S3_ENDPOINT, S3_REGION and the key.`
          : `Cannot keep files in ${folder} (${cause}): set MEDIA_DIR to a writable folder.`,
      );
    });
  return store;
}
