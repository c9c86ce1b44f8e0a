import { useEffect, useState } from 'react';

import Text from '@app/components/Text';
import { reportFault } from '@app/data/faults';
import type { Unsent } from '@app/data/messages/Unsent';
import { useDevice } from '@app/device/Device';
import FileGrid from '@app/features/attachments/components/FileGrid';

import SendState from './SendState';

/** The inside of an unsent message's bubble. */
export default function UnsentBody({ unsent }: { unsent: Unsent }) {
  const { storage } = useDevice();
  const { files, text } = unsent;
  const [uris, setUris] = useState<Record<string, string | undefined>>({});
  useEffect(() => {
    for (const { id, type, key, posterKey } of files) {
      const pictureKey = type === 'photo' ? key : posterKey;
      if (!pictureKey) continue;
      storage.files
        .uriOf(pictureKey)
        .then(uri => setUris(all => ({ ...all, [id]: uri })), reportFault);
    }
  }, [files, storage]);

  return (
    <>
      {files.length > 0 && (
        <FileGrid files={files} pictureOf={file => uris[file.id]} />
      )}
      {text ? <Text selectable>{text}</Text> : null}
      <SendState unsent={unsent} />
    </>
  );
}
