import { SimpleFaker } from '@faker-js/faker';
import sharp from 'sharp';

import type { Input, Reply, SharedCommandName } from '@unbolt/data/api';
import type { Outcome } from '@unbolt/data/commands';
import { dayOf } from '@unbolt/data/days';
import {
  type PhotoUploadName,
  uploadCommands,
} from '@unbolt/data/photos/commands';
import type { Dimensions } from '@unbolt/data/photos/schema';
import { newId } from '@unbolt/data/records/record';
import type { Actor } from '@unbolt/data/records/Work';
import type { Role } from '@unbolt/data/rights';
import type { Database } from '@unbolt/server/database/connect';
import { storePhoto } from '@unbolt/server/features/photos/storePhoto';
import type { MediaStore } from '@unbolt/server/media/MediaStore';
import { CompanyData } from '@unbolt/server/records/CompanyData';
import { WritePath } from '@unbolt/server/write/WritePath';

export const TIME_ZONE = 'Asia/Vladivostok';
const UTC_OFFSET = '+10:00';
export const DAYS_OF_TRADE = 60;

const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

interface StoredPhoto {
  photoId: string;
  size: Dimensions;
}

function replyOf(name: string, { status, body }: Outcome): unknown {
  if (status === 200) return body;
  throw new Error(`The demo's ${name} failed: ${JSON.stringify(body)}`);
}

/** Each feature plans its events. They are then played in order of time. */
export class DemoYard {
  readonly random = new SimpleFaker({ seed: 25 });
  readonly data: CompanyData;
  readonly writePath: WritePath;
  private readonly events: { time: number; happen(): Promise<unknown> }[] = [];
  private readonly photos = new Map<string, Promise<StoredPhoto>>();
  private time = 0;

  constructor(
    database: Database,
    readonly media: MediaStore,
    readonly secretKey: string,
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

  async run<Name extends SharedCommandName>(
    who: Role | Actor,
    name: Name,
    input: Input<Name>,
  ): Promise<Reply<Name>> {
    const actor = typeof who === 'string' ? this.staff[who] : who;
    return replyOf(
      name,
      await this.writePath.run(actor, name, input),
    ) as Reply<Name>;
  }

  /** A picture is stored once, while the story goes on, and shared by all the cards that show it. */
  upload(svg: string): Promise<StoredPhoto> {
    const store = async () => {
      const photoId = newId();
      const file = await sharp(Buffer.from(svg))
        .jpeg({ quality: 95 })
        .toBuffer();
      return {
        photoId,
        size: await storePhoto(this.media, this.data.companyId, photoId, file),
      };
    };
    const photo = this.photos.get(svg) ?? store();
    this.photos.set(svg, photo);
    return photo;
  }

  async addPhoto(
    name: PhotoUploadName,
    id: string,
    photo: Promise<StoredPhoto>,
  ) {
    const { photoId, size } = await photo;
    await this.writePath.transact<unknown>(this.staff.warehouse, work =>
      uploadCommands[name](work, { id, photoId }, size),
    );
  }

  shelf(code: string) {
    return this.data
      .records('shelf')
      .where('code', '=', code)
      .executeTakeFirstOrThrow();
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
