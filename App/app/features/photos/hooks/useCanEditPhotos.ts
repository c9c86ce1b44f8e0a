import { api } from '@unbolt/data/api';
import type { CardKind } from '@unbolt/data/photos/schema';

import { photoRouteNames } from '@app/data/photos/sendEdit';
import { useCan } from '@app/data/session/member';

import type { CardWithPhotos } from './usePhotos';

export const useCanEditPhotos = (kind: CardKind, card: CardWithPhotos) =>
  useCan(api[photoRouteNames[kind].add].access) && !card.deleted;
