import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import type { PhotoSize } from '@unbolt/data/photos/schema';
import { photoUrl } from '@unbolt/data/photos/url';

import type { DataState } from '@app/data/DataStore';
import { reportFault } from '@app/data/faults';
import type { ShownPhoto } from '@app/data/photos/edits';
import { useRuntime } from '@app/data/Runtime';

/** On the device while the photo waits, and on the server afterwards. */
export function usePhotoUri({ id, upload }: ShownPhoto, size: PhotoSize) {
  const { device, workspace } = useRuntime();
  const [kept, setKept] = useState<string>();
  const key = upload?.id;
  useEffect(() => {
    workspace().photoGrant.start();
    if (key) device.storage.photos.uriOf(key).then(setKept, reportFault);
  }, [device, workspace, key]);

  const remote = useSelector(({ session, sync, connectivity }: DataState) =>
    // With no signal the cache answers by the photo's id, and needs no grant.
    sync.photoGrant || !connectivity.isOnline
      ? session.serverUrl + photoUrl(sync.photoGrant, id, size)
      : undefined,
  );
  return key ? kept : remote;
}
