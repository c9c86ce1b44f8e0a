import { StoredEntries } from '../outbox/StoredEntries';
import type { Visit } from '../Visit';
import type { OutgoingFile } from './Unsent';

export interface Draft {
  text: string;
  files: OutgoingFile[];
}

/** What is being written in each chat. Its text is on disk; its files last until the app closes. */
export class Drafts {
  private readonly open = new Map<string, Draft>();
  private readonly listeners = new Set<() => void>();
  private readonly texts: StoredEntries<{
    id: string;
    position: number;
    text: string;
  }>;

  constructor({ device, author }: Visit) {
    this.texts = new StoredEntries(
      device.storage,
      author,
      () => {},
      'chat-drafts',
    );
  }

  load(): Promise<void> {
    return this.texts.load();
  }

  of(chatId: string): Draft {
    const draft = this.open.get(chatId) ?? {
      text: this.texts.all.find(({ id }) => id === chatId)?.text ?? '',
      files: [],
    };
    this.open.set(chatId, draft);
    return draft;
  }

  /** It shows at once, and settles when the text is on disk. */
  async change(chatId: string, change: (draft: Draft) => Partial<Draft>) {
    const before = this.of(chatId);
    const draft = { ...before, ...change(before) };
    this.open.set(chatId, draft);
    for (const listener of this.listeners) listener();
    if (draft.text === before.text) return;
    const entry = { id: chatId, position: 0, text: draft.text };
    await (entry.text ? this.texts.put(entry) : this.texts.remove([entry]));
  }

  readonly follow = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };
}
