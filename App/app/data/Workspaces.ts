import type { ApiClient } from './ApiClient';
import { replies } from './cache/replies';
import { sessionExpired } from './Failure';
import { notify } from './notices';
import { selectAuthor, selectMember, selectScope } from './session/slice';
import { openCache } from './stored';
import { authorLeft } from './syncStatus';
import type { Visit } from './Visit';
import { watch } from './watch';
import { Workspace } from './Workspace';

/** Opens a workspace for whoever is signed in, and leaves nothing of it to the next person. */
export class Workspaces {
  private open?: { workspace: Workspace; close(): void };

  constructor(
    private readonly shared: Pick<Visit, 'device' | 'store' | 'changes'>,
    private readonly client: ApiClient,
  ) {}

  current(): Workspace {
    if (!this.open) throw sessionExpired();
    return this.open.workspace;
  }

  follow(): () => void {
    const { store } = this.shared;
    this.enter();
    const stops = [
      watch(store, selectScope, () => {
        this.leave();
        this.enter();
      }),
      watch(
        store,
        ({ session }) => session.account?.memberships,
        (memberships, before) => {
          for (const { id, companyId } of before ?? []) {
            const isKept = memberships?.some(member => member.id === id);
            if (!isKept) this.clearCache(companyId);
          }
        },
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      this.open?.close();
    };
  }

  private enter(): void {
    const state = this.shared.store.getState();
    const member = selectMember(state);
    if (!member) return;
    let isOver = false;
    const visit: Visit = {
      ...this.shared,
      member,
      author: selectAuthor(state),
      scope: selectScope(state),
      isOver: () => isOver,
      request: async (name, input, options) => {
        if (isOver) throw sessionExpired();
        return this.client.request(name, input, options).finally(() => {
          if (isOver) throw sessionExpired();
        });
      },
    };
    const workspace = new Workspace(visit, this.client);
    const stop = workspace.start();
    this.open = {
      workspace,
      close() {
        isOver = true;
        stop();
      },
    };
  }

  private leave(): void {
    const { store } = this.shared;
    const { open } = this;
    if (!open) return;
    this.open = undefined;
    open.close();
    store.dispatch(replies.util.resetApiState());
    if (selectAuthor(store.getState()) !== open.workspace.visit.author) {
      store.dispatch(authorLeft());
    }
  }

  private clearCache(companyId: string): void {
    const { device, store } = this.shared;
    const { disk, inTurn } = openCache(device.storage, companyId);
    Promise.all([
      inTurn(() => disk.clear()),
      device.storage.photos.clearDownloaded(),
    ]).catch(() => store.dispatch(notify({ code: 'storage_failed' })));
  }
}
