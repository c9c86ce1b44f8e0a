import { useSyncExternalStore } from 'react';

import { quoting } from '@unbolt/data/chats/quote';
import type { Message } from '@unbolt/data/chats/schema';

import { useNotices } from '@app/data/hooks/useNotices';
import { useWorkspace } from '@app/data/hooks/useWorkspace';
import type { Draft } from '@app/data/messages/Drafts';
import type { OutgoingFile } from '@app/data/messages/Unsent';

export type ChangeDraft = (change: (draft: Draft) => Partial<Draft>) => void;

export function useDraft(chatId: string) {
  const { drafts, messages, visit } = useWorkspace();
  const { tellFailure } = useNotices();
  const draft = useSyncExternalStore(drafts.follow, () => drafts.of(chatId));
  // A full disk is told of on sending, not at each letter.
  const change: ChangeDraft = edit =>
    void drafts.change(chatId, edit).catch(() => {});

  /** Empties the draft at once, and gives it back if it cannot be queued. */
  async function send(replyTo?: Message): Promise<void> {
    const { text, files } = drafts.of(chatId);
    if (!text.trim() && files.length === 0) return;
    change(() => ({ text: '', files: [] }));
    const reply = replyTo ? quoting(replyTo) : { replyToId: null, quote: null };
    try {
      await messages.add({ chatId, text: text.trim(), ...reply }, files);
    } catch (error) {
      change(since => ({
        text: [text, since.text].filter(Boolean).join('\n'),
        files: [...files, ...since.files],
      }));
      return tellFailure(error);
    }
    release(files);
  }

  function remove(removed: OutgoingFile[]): void {
    change(({ files }) => ({
      files: files.filter(file => !removed.includes(file)),
    }));
    release(removed);
  }

  function release(files: OutgoingFile[]): void {
    for (const { type, uri } of files) {
      // A shot may still be on its way to the album.
      if (type !== 'photo') visit.device.storage.files.release(uri);
    }
  }

  return { ...draft, change, send, remove };
}
