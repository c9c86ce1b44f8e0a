import type { Donor } from '@unbolt/data/donors/schema';
import type { FeedFields } from '@unbolt/data/feeds/schema';
import type { Item } from '@unbolt/data/items/schema';

/** All that a feed may say of a card. */
export const publicFields = [
  'article',
  'name',
  'oemNumber',
  'crossNumbers',
  'maker',
  'marking',
  'condition',
  'side',
  'frontRear',
  'applicability',
  'textBlock',
] as const;

export const publicDonorFields = [
  'make',
  'model',
  'generation',
  'body',
  'engine',
  'year',
  'color',
] as const;

export type FeedDonor = Pick<Donor, (typeof publicDonorFields)[number]>;

export interface FeedPart extends Pick<Item, (typeof publicFields)[number]> {
  /** This marketplace's, in minor units. */
  price: number;
  /** One object for all of a donor's parts, so that it is worded once. */
  donor: FeedDonor | undefined;
}

export interface Seller {
  name: string;
  legalName: string;
  currency: string;
  /** Its public page, if it has one. */
  url: string | undefined;
}

/** A file is its head, its parts and its foot. Without the foot it is not well-formed. */
export type Format = (
  feed: FeedFields,
  seller: Seller,
  now: Date,
) => {
  head: string;
  /**
   * `photoUrls` are escaped already. They are most of a file and hold no user's
   * text, so they stay a piece of their own: plain ASCII is encoded much faster.
   */
  part(
    part: FeedPart,
    photoUrls: string[],
  ): [before: string, photos: string, after: string];
  foot: string;
};
