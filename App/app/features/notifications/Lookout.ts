import {
  altersWishes,
  isWanted,
  newsIn,
} from '@unbolt/data/notifications/news';
import type { Wishes } from '@unbolt/data/notifications/schema';
import type { Change } from '@unbolt/data/sync/schema';

import { Chore } from '@app/data/Chore';
import type { Errand } from '@app/data/Errand';
import { failureOf } from '@app/data/Failure';
import type { ChangeBus } from '@app/data/live/ChangeBus';
import { selectMember } from '@app/data/session/slice';

import {
  announce,
  isSettled,
  keyOf,
  type Settled,
  type Sighting,
} from './announce';

const SEEN_TOPIC = 'news-seen';
/** For what no socket brings: the user's other companies, and shifts that fall due. */
const ROUND_MS = 120_000;
/** Time for another tab to say that it has the chat in front. */
const OTHER_TABS_MS = 500;

/** While the app runs, asks for notifications when a live change may have made one. */
export class Lookout {
  private readonly passedOver: Settled = {};
  private wishes?: Wishes;

  private readonly asking = new Chore(async () => {
    if (this.errand.device.storage.tabs) {
      await new Promise<void>(resume => setTimeout(resume, OTHER_TABS_MS));
    }
    const { errand, member, passedOver } = this;
    this.wishes = member && (await announce(errand, member, passedOver));
  });

  constructor(
    private readonly errand: Errand,
    private readonly frontChatId: () => string | undefined,
  ) {}

  private get member() {
    return selectMember({ session: this.errand.session() });
  }

  /** Watches until the returned function is called. */
  start(changes: ChangeBus): () => void {
    this.goRound();
    const timer = setInterval(() => this.goRound(), ROUND_MS);
    const stopHearing = changes.subscribe(batch => batch && this.hear(batch));
    const stopListening = this.errand.device.storage.tabs?.listen(
      SEEN_TOPIC,
      sighting => this.passOver(sighting as Sighting),
    );
    return () => {
      clearInterval(timer);
      stopHearing();
      stopListening?.();
      this.asking.stop();
    };
  }

  private goRound(): void {
    this.asking.run();
    for (const each of this.errand.session().account?.memberships ?? []) {
      if (each !== this.member) announce(this.errand, each).catch(failureOf);
    }
  }

  private hear(changes: readonly Change[]): void {
    const { notifier, storage } = this.errand.device;
    const { member } = this;
    if (!member) return;

    for (const change of changes) {
      if (change.kind === 'chatMember' && change.record) {
        // It was read or muted, here or on another device.
        notifier.dismiss(change.record.chatId).catch(failureOf);
      }
      if (this.wishes && altersWishes(change, this.wishes)) {
        this.wishes = undefined;
        this.asking.run();
      }
    }

    for (const news of newsIn(changes, member)) {
      const { topic, subjectId, at } = news;
      if (subjectId === this.frontChatId()) {
        this.passOver(news);
        storage.tabs?.tell(SEEN_TOPIC, { topic, subjectId, at });
      } else if (this.wishes && !isWanted(news, this.wishes)) {
        this.passOver(news);
      } else this.asking.run();
    }
  }

  private passOver(sighting: Sighting): void {
    if (isSettled(sighting, this.passedOver)) return;
    this.passedOver[keyOf(sighting)] = sighting.at;
  }
}
