import type { Item } from '../items/schema';
import type { Section } from '../rights';
import type { FeedFields } from './schema';

/**
 * What is in a feed is stated as facts about a part, so that a database can
 * apply it. `price` is the marketplace's own, or else the base price.
 */
export type PartFacts = Partial<
  Pick<Item, 'deleted' | 'exportGroup' | 'status' | 'price'>
>;

/** The parts that a feed is about. It publishes those that have no obstacle. */
export const scopeOf = ({ exportGroup }: FeedFields): PartFacts =>
  exportGroup === null ? { deleted: false } : { deleted: false, exportGroup };

/** The first that holds is why a part is left out. */
export const obstacles = {
  reserved: { status: 'reserved' },
  sold: { status: 'sold' },
  written_off: { status: 'written_off' },
  no_price: { price: 0 },
} satisfies Record<string, PartFacts>;

export type Obstacle = keyof typeof obstacles;
export const obstacleNames = Object.keys(obstacles) as Obstacle[];

/** A feed stops with its section, since nobody could then see or pause it. */
export const isLive = (feed: FeedFields, enabledSections: readonly Section[]) =>
  !feed.paused && enabledSections.includes('stock');
