import { isLive } from '@unbolt/data/feeds/contents';

import { plannedEachTime } from '../../database/statements';
import { publicPhotos } from '../photos/publicPhotos';
import { anyOf, isPublished } from './queries';

/** A part's photos are public while any live feed has it. */
export const partPhotos = publicPhotos('parts', async (data, id) => {
  const feeds = await data.records('feed').execute();
  if (feeds.length === 0) return [];
  const { enabledSections } = await data.get('company', data.companyId);
  const live = feeds.filter(feed => isLive(feed, enabledSections));
  const part = await data
    .from('items')
    .select('photos')
    .where('id', '=', id)
    .where(anyOf(live.map(isPublished)))
    .modifyEnd(plannedEachTime)
    .executeTakeFirst();
  return part?.photos ?? [];
});
