import { useEffect, useState } from 'react';

import { chatEventsPath } from '@unbolt/data/buyerChat/paths';
import type { BuyerMessage } from '@unbolt/data/buyerChat/schema';
import type { Page } from '@unbolt/data/route';

import { ask, type Refusal, slug } from '../server';

type Thread = Page<BuyerMessage>;

const RECONNECT_MS = 3000;

/** Each message once, oldest first. */
const merged = (...messages: BuyerMessage[]) =>
  [...new Map(messages.map(message => [message.id, message])).values()].sort(
    (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1),
  );

/** After a long absence the newest page may not reach what is shown, and then replaces it. */
function withNewest(thread: Thread | undefined, page: Thread): Thread {
  const { data = [] } = thread ?? {};
  const isJoined =
    !page.nextCursor || data.some(({ id }) => id === page.nextCursor);
  return thread && isJoined
    ? { ...thread, data: merged(...data, ...page.data) }
    : { ...page, data: merged(...page.data) };
}

/** The buyer's chat, kept live. */
export function useThread() {
  const [thread, setThread] = useState<Thread>();
  const [refusal, setRefusal] = useState<Refusal>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let events: EventSource | undefined;
    let timer: number | undefined;
    let isCurrent = true;

    function reconnect() {
      events?.close();
      if (!isCurrent) return;
      timer ??= window.setTimeout(() => setAttempt(attempt + 1), RECONNECT_MS);
    }

    async function refresh() {
      try {
        const page = await ask<Thread>('/chat/messages');
        if (!isCurrent) return;
        setThread(shown => withNewest(shown, page));
        setRefusal(undefined);
        // Only now, since the first reply brings the buyer's cookie.
        events ??= Object.assign(new EventSource(chatEventsPath(slug)), {
          onmessage: refresh,
          onerror: reconnect,
        });
      } catch (error) {
        setRefusal(error as Refusal);
        if ((error as Refusal).problem?.code !== 'not_found') reconnect();
      }
    }

    void refresh();
    // A phone that slept may hold a dead connection without knowing it.
    const wake = () => !document.hidden && setAttempt(attempt + 1);
    document.addEventListener('visibilitychange', wake);
    return () => {
      isCurrent = false;
      events?.close();
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', wake);
    };
  }, [attempt]);

  const add = (messages: BuyerMessage[], rest?: Partial<Thread>) =>
    setThread(
      shown =>
        shown && {
          ...shown,
          ...rest,
          data: merged(...shown.data, ...messages),
        },
    );

  return {
    thread,
    refusal,
    retry: () => setAttempt(attempt + 1),
    addSent: (message: BuyerMessage) => add([message]),
    async loadEarlier() {
      const page = await ask<Thread>(
        `/chat/messages?cursor=${thread?.nextCursor}`,
      );
      add(page.data, page);
    },
  };
}
