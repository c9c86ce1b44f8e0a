import { type RawBuilder, sql, type SqlBool } from 'kysely';

import {
  type Obstacle,
  obstacleNames,
  obstacles,
  type PartFacts,
  scopeOf,
} from '@unbolt/data/feeds/contents';
import type { Feed } from '@unbolt/data/feeds/schema';

export const priceIn = ({ marketplace }: Feed) =>
  sql<number>`coalesce(("marketplacePrices" ->> ${sql.lit(marketplace)})::bigint, price)`;

function holds(feed: Feed, facts: PartFacts) {
  const tests = Object.entries(facts).map(
    ([fact, value]) =>
      sql`${fact === 'price' ? priceIn(feed) : sql.ref(fact)} = ${value}`,
  );
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

/** True of every part that some feed finds without a price. Only those are in its index. */
const hasZeroPrice = sql`(price = 0 or "marketplacePrices" @? '$.* ? (@ == 0)')`;

export function isLeftOutFor(feed: Feed, reason: Obstacle) {
  const indexed =
    reason === 'no_price' ? hasZeroPrice : holds(feed, obstacles[reason]);
  return sql<SqlBool>`(${indexed} and ${obstacleIn(feed)} = ${reason})`;
}

export const isInScope = (feed: Feed) => holds(feed, scopeOf(feed));

export const hasObstacle = (feed: Feed) =>
  anyOf(obstacleNames.map(name => holds(feed, obstacles[name])));

export const isPublished = (feed: Feed) =>
  sql<SqlBool>`(${isInScope(feed)} and not ${hasObstacle(feed)})`;

export const anyOf = (tests: RawBuilder<SqlBool>[]) =>
  sql<SqlBool>`(${sql.join([sql`false`, ...tests], sql` or `)})`;

/** Null for a part that has none. */
export function obstacleIn(feed: Feed) {
  const cases = obstacleNames.map(
    name => sql`when ${holds(feed, obstacles[name])} then ${sql.lit(name)}`,
  );
  return sql<Obstacle | null>`case ${sql.join(cases, sql` `)} end`;
}
