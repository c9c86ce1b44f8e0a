import type { TFunction } from 'i18next';

import type { Feed } from '@unbolt/data/feeds/schema';

export const feedTitle = (
  { marketplace }: Pick<Feed, 'marketplace'>,
  t: TFunction,
) => t(`feeds.formats.${marketplace}`);

export const groupTitle = (exportGroup: Feed['exportGroup'], t: TFunction) =>
  exportGroup || t(exportGroup === null ? 'feeds.wholeStock' : 'feeds.noGroup');
