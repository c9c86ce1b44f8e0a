import { GRANT_PERIOD_MS } from '@unbolt/data/photos/url';

import { Chore } from '../Chore';
import { selectIsOnline } from '../connectivity';
import { syncChanged } from '../syncStatus';
import type { Visit } from '../Visit';

/** Keeps the grant that opens the company's photos fresh, once one has been shown. */
export class PhotoGrant {
  private readonly asking = new Chore(() => this.ask());
  private timer?: ReturnType<typeof setInterval>;

  constructor(private readonly visit: Visit) {}

  start(): void {
    if (this.timer) return;
    this.timer = setInterval(() => this.renew(), GRANT_PERIOD_MS / 2);
    this.renew();
  }

  renew(): void {
    if (this.timer) this.asking.run();
  }

  stop(): void {
    clearInterval(this.timer);
    this.asking.stop();
  }

  private async ask(): Promise<void> {
    const { request, store } = this.visit;
    if (!selectIsOnline(store.getState())) return;
    const { grant } = await request('getPhotoGrant', {});
    store.dispatch(syncChanged({ photoGrant: grant }));
  }
}
