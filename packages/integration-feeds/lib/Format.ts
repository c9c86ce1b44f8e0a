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
  'car',
  'textBlock',
] as const;

export interface FeedPart extends Pick<Item, (typeof publicFields)[number]> {
  /** This marketplace's, in minor units. */
  price: number;
  /** Its donor's. */
  color: string | null;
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
  /** `photoUrls` are escaped already: they are most of a file, and hold no user's text. */
  part(part: FeedPart, photoUrls: string[]): string;
  foot: string;
};
