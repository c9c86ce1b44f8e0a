import { useState } from 'react';
import { type GestureResponderEvent, Platform, View } from 'react-native';

import type { AttachedFile } from '@unbolt/data/attachments/schema';
import type { Message } from '@unbolt/data/chats/schema';

import FramedPicture from '@app/features/photos/components/FramedPicture';
import PhotoViewer from '@app/features/photos/components/PhotoViewer';

import { useFileUrls } from '../hooks/useFileUrls';
import { useShareAttachment } from '../hooks/useShareAttachment';
import FileGrid from './FileGrid';
import PlayerOverlay from './PlayerOverlay';

interface Props {
  /** One that has files. */
  message: Message;
  /** The loaded messages, in any order. The viewer swipes through their photos. */
  thread: readonly Message[];
  /** The message's own menu, since a file takes the long press. */
  onMenu?(event: GestureResponderEvent): void;
}

/** Touches in a full-screen view would bubble up to the message's own menu. */
const fence = {
  onStartShouldSetResponder: () => true,
  ...Platform.select({
    web: {
      onContextMenu: (event: GestureResponderEvent) => event.stopPropagation(),
    },
  }),
};

const photosIn = (thread: readonly Message[]) =>
  [...thread]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .flatMap(message =>
      message.attachments
        .filter(file => file.type === 'photo')
        .map(file => ({
          id: message.id + file.id,
          rotation: 0 as const,
          width: file.width ?? 1,
          height: file.height ?? 1,
          message,
          file,
        })),
    );

export default function Attachments({ message, thread, onMenu }: Props) {
  const urlOf = useFileUrls(message.chatId);
  const shareOf = useShareAttachment();
  // What is open holds its own copy: a list gives its rows to other messages as new ones come.
  const [viewed, setViewed] = useState<{
    photos: ReturnType<typeof photosIn>;
    first: number;
  }>();
  const [played, setPlayed] = useState<[Message, AttachedFile]>();
  const [busyId, setBusyId] = useState<string>();

  async function open(file: AttachedFile) {
    if (file.type === 'photo') {
      const others = thread.filter(({ id }) => id !== message.id);
      const photos = photosIn([...others, message]);
      const first = photos.findIndex(photo => photo.file === file);
      setViewed({ photos, first });
    } else if (file.type !== 'file') setPlayed([message, file]);
    else if (!busyId) {
      setBusyId(file.id);
      await shareOf(message, [file]).onPress();
      setBusyId(undefined);
    }
  }

  return (
    <View>
      <FileGrid
        files={message.attachments}
        pictureOf={file =>
          file.hasThumbnail ? urlOf(message, file.id, 'thumbnail') : undefined
        }
        busyId={busyId}
        onOpen={open}
        onMenu={onMenu}
      />
      <View {...fence}>
        {viewed && (
          <PhotoViewer
            {...viewed}
            renderPhoto={(photo, frame) => (
              <FramedPicture
                uri={urlOf(photo.message, photo.file.id)}
                cacheKey={`${photo.file.id}-content`}
                frame={frame}
                fit="contain"
              />
            )}
            actionFor={photo => shareOf(photo.message, [photo.file])}
            onClose={() => setViewed(undefined)}
          />
        )}
        {played && (
          <PlayerOverlay
            file={played[1]}
            uri={urlOf(played[0], played[1].id)}
            share={shareOf(played[0], [played[1]])}
            onClose={() => setPlayed(undefined)}
          />
        )}
      </View>
    </View>
  );
}
