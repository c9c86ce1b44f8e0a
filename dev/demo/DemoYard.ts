import { SimpleFaker } from '@faker-js/faker';

import type { CommandName, Input, Reply } from '@unbolt/data/api';
import { dayOf } from '@unbolt/data/days';
import type { Actor } from '@unbolt/data/records/Work';
import type { Role } from '@unbolt/data/rights';
import type { Database } from '@unbolt/server/database/connect';
import { CompanyData } from '@unbolt/server/records/CompanyData';
import { WritePath } from '@unbolt/server/write/WritePath';

export const TIME_ZONE = 'Asia/Vladivostok';
const UTC_OFFSET = '+10:00';
export const DAYS_OF_TRADE = 60;

const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** Each feature plans its events. They are then played in order of time. */
export class DemoYard {
  readonly random = new SimpleFaker({ seed: 25 });
  readonly data: CompanyData;
  private readonly writePath: WritePath;
  private readonly events: { time: number; happen(): Promise<unknown> }[] = [];
  private time = 0;

  constructor(
    database: Database,
    readonly staff: Record<Role, Actor>,
    private readonly now: Date,
  ) {
    this.data = new CompanyData(database.sql, staff.owner.companyId);
    this.writePath = new WritePath(database, {
      now: () => new Date(this.time),
    });
  }

  /** `share` runs from 0 at opening to 1 at closing. Today closes now, whatever the hour. */
  plan(daysAgo: number, share: number, happen: () => Promise<unknown>): void {
    const today = dayOf(this.now, TIME_ZONE);
    const midnight =
      Date.parse(`${today}T00:00${UTC_OFFSET}`) - daysAgo * DAY_MS;
    const closes = Math.min(midnight + 18 * HOUR_MS, this.now.getTime());
    const opens = Math.max(midnight, closes - 9 * HOUR_MS);
    this.events.push({ time: opens + share * (closes - opens), happen });
  }

  async play(): Promise<void> {
    for (;;) {
      const event = this.events.sort((a, b) => a.time - b.time).shift();
      if (!event) return;
      this.time = event.time;
      await event.happen();
    }
  }

  async run<Name extends CommandName>(
    who: Role | Actor,
    name: Name,
    input: Input<Name>,
  ): Promise<Reply<Name>> {
    const actor = typeof who === 'string' ? this.staff[who] : who;
    const { status, body } = await this.writePath.run(actor, name, input);
    if (status !== 200) {
      throw new Error(`The demo's ${name} failed: ${JSON.stringify(body)}`);
    }
    return body as Reply<Name>;
  }

  /** Some of the parts that are in stock at this point of the story. */
  async partsInStock(count: number) {
    const parts = await this.data
      .from('items')
      .select(['id', 'price'])
      .where('status', '=', 'in_stock')
      .where('deleted', '=', false)
      .orderBy('articleOrder')
      .execute();
    return this.random.helpers.arrayElements(parts, count);
  }
}
