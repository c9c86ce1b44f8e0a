import type { Marketplace } from '@unbolt/data/feeds/schema';

import { avito } from './avito';
import { drom } from './drom';
import type { Format } from './Format';
import { yml } from './yml';

export const formats: Record<Marketplace, Format> = {
  drom,
  avito,
  yandex: yml,
};
