import type {
  ParsedInput,
  ReadName,
  SharedCommandName,
} from '@unbolt/data/api';
import {
  type Outcome,
  outcomeOf,
  outcomeOfWork,
  perform,
} from '@unbolt/data/commands';
import { membershipOf } from '@unbolt/data/companies/membership';
import type { Membership } from '@unbolt/data/companies/schema';
import type { Member } from '@unbolt/data/members/schema';
import {
  type PhotoOfCard,
  type PhotoUploadName,
  uploadCommands,
} from '@unbolt/data/photos/commands';
import { Problem, refuse } from '@unbolt/data/Problem';
import { newId } from '@unbolt/data/records/record';
import { type Actor, Work } from '@unbolt/data/records/Work';
import type { Change, SocketMessage } from '@unbolt/data/sync/schema';

import { cashReads } from './cashReads';
import { chatReads } from './chatReads';
import { companyReads } from './companyReads';
import { dealReads } from './dealReads';
import type { MemoryStorage } from './MemoryStorage';
import { needsFixedReply, type Reads } from './Reads';
import { stockReads } from './stockReads';
import { teamReads } from './teamReads';
import { warehouseReads } from './warehouseReads';

const reads: Reads = {
  ...cashReads,
  ...chatReads,
  ...companyReads,
  ...dealReads,
  ...stockReads,
  ...teamReads,
  ...warehouseReads,
};

/** No file is read or kept here, so every photo has this size. */
const PHOTO_SIZE = { width: 1440, height: 1080 };

export function refusalOf(error: unknown): Outcome {
  if (error instanceof Problem) return outcomeOf(error);
  throw error;
}

/** One company on the fake server: its members, its write path and its listeners. */
export class FakeCompany {
  readonly listeners = new Set<(message: SocketMessage) => void>();
  private readonly outcomes = new Map<string, [string, Promise<Outcome>]>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    readonly id: string,
    readonly storage: MemoryStorage,
    private readonly now: () => Date,
  ) {}

  get members(): Member[] {
    return this.storage.all('member');
  }

  membershipOf({ id }: Member): Membership {
    const { storage } = this;
    return membershipOf(
      storage.get('company', this.id),
      storage.get('member', id),
    );
  }

  async read<Name extends ReadName>(
    member: Membership,
    name: Name,
    input: ParsedInput<Name>,
  ): Promise<Outcome> {
    const read = reads[name];
    if (!read) needsFixedReply(name);
    const context = { member, members: this.members, now: this.now() };
    return { status: 200, body: await read(this.storage, input, context) };
  }

  command<Name extends SharedCommandName>(
    actor: Actor,
    name: Name,
    input: ParsedInput<Name>,
    key = newId(),
  ): Promise<Outcome> {
    const claim = `${actor.userId} ${key}`;
    const request = name + JSON.stringify(input);
    const [firstRequest, outcome] = this.outcomes.get(claim) ?? [
      request,
      this.answer(actor, work => perform(work, name, input)),
    ];
    this.outcomes.set(claim, [firstRequest, outcome]);
    return request === firstRequest ? outcome : refuse('key_reused');
  }

  addPhoto(
    actor: Actor,
    name: PhotoUploadName,
    input: PhotoOfCard,
  ): Promise<Outcome> {
    return this.answer(actor, work =>
      uploadCommands[name](work, input, PHOTO_SIZE),
    );
  }

  private answer(actor: Actor, command: (work: Work) => Promise<unknown>) {
    return this.write(actor, async work =>
      outcomeOfWork(work, await command(work)),
    ).catch(refusalOf);
  }

  /** Writes take turns, which stands in for the database's locks. */
  write<Result>(actor: Actor, run: (work: Work) => Promise<Result>) {
    const written = this.lastWrite.then(async () => {
      const before = this.storage.position;
      const result = await this.storage.transaction(async draft => {
        const work = new Work(draft, actor, this.now());
        const reply = await run(work);
        draft.keepJournal(work);
        return reply;
      });
      this.announceSince(before);
      return result;
    });
    this.lastWrite = Promise.allSettled([written]);
    return written;
  }

  /** Plays an event as though another device had caused it: reads, feed and sockets agree. */
  async replay(change: Change): Promise<void> {
    this.lastWrite = this.lastWrite.then(() => {
      this.storage.apply(change);
      this.announceSince(this.storage.position - 1);
    });
    await this.lastWrite;
  }

  private announceSince(after: number): void {
    const data = this.storage.changesAfter(after).map(({ change }) => change);
    if (data.length === 0) return;
    const cursor = String(this.storage.position);
    for (const listener of this.listeners) {
      listener({ type: 'changes', after: String(after), cursor, data });
    }
  }
}
