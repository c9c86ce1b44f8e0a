import * as z from 'zod';

import type { FieldFault } from '../faults';
import { requiredText, text } from '../fields';
import { marketplaces } from '../items/schema';
import { recordOf } from '../records/record';

export const MAX_TAGS = 30;
export const ARTICLE_SLOT = '{article}';

/** Avito's tags that come from a part's card or from a field of the feed. */
const OWN_TAG =
  /^(Id|Address|SparePartType|Title|Description|Price|Condition|Brand|OEM|Images)$/i;

const tagSchema = z.strictObject({
  name: requiredText(60)
    .regex(/^[a-z][a-z\d]*$/i, 'not_tag_name')
    .refine(name => !OWN_TAG.test(name), 'own_tag'),
  value: requiredText(500),
});

export const feedFields = {
  marketplace: z.enum(marketplaces).describe('Chosen once. Yandex takes YML.'),
  exportGroup: text(100)
    .nullable()
    .describe('Empty for the parts that have none. Null for the whole stock.'),
  paused: z.boolean(),
  address: text(300).describe('Avito needs it.'),
  sparePartType: text(100).describe('Avito needs it.'),
  tags: z.array(tagSchema).max(MAX_TAGS).describe('Added to each Avito ad.'),
  partUrl: text(500)
    .regex(/^(https?:\/\/[^\s/]\S*)?$/, 'not_web_address')
    .describe(`For YML: a part's page, with ${ARTICLE_SLOT} for its article.`),
};

export const feedSchema = recordOf({
  ...feedFields,
  linkNumber: z.int().describe('Rises each time the link is replaced.'),
});
export type Feed = z.infer<typeof feedSchema>;
export type FeedFields = Pick<Feed, keyof typeof feedFields>;
export type Marketplace = Feed['marketplace'];

export const blankFeed: FeedFields = {
  marketplace: 'drom',
  exportGroup: null,
  paused: false,
  address: '',
  sparePartType: '',
  tags: [],
  partUrl: '',
};

/** Rules across fields, for the form and the server. */
export function feedFaults(feed: FeedFields): FieldFault[] {
  const needed = ['address', 'sparePartType'] as const;
  const names = feed.tags.map(({ name }) => name.trim().toLowerCase());
  return [
    ...needed
      .filter(field => feed.marketplace === 'avito' && !feed[field].trim())
      .map((field): FieldFault => ({ field, code: 'required' })),
    ...feed.tags.flatMap(({ name: value }, index): FieldFault[] =>
      names.indexOf(names[index] ?? '') < index
        ? [{ field: `tags.${index}.name`, code: 'taken', value }]
        : [],
    ),
  ];
}
