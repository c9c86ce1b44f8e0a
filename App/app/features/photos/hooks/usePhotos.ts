import { useSelector } from 'react-redux';
import { createSelector } from '@reduxjs/toolkit';

import { dequal } from 'dequal';

import type { Photo } from '@unbolt/data/photos/schema';

import type { DataState } from '@app/data/DataStore';
import { byCard, withEdits } from '@app/data/photos/edits';
import { selectPhotoEdits } from '@app/data/syncStatus';

export interface CardWithPhotos {
  id: string;
  photos: Photo[];
  deleted?: boolean;
}

const selectByCard = createSelector(selectPhotoEdits, byCard);

/** A card's photos with all that this device has yet to send. */
export function usePhotos({ id, photos }: CardWithPhotos) {
  const edits = useSelector(
    (state: DataState) => selectByCard(state).get(id),
    dequal,
  );
  return withEdits(photos, edits ?? []);
}
