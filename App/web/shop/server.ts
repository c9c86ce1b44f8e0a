import { useEffect, useRef, useState } from 'react';

import type { ProblemDocument } from '@unbolt/data/Problem';
import { SHOP_ROOT } from '@unbolt/data/storefront/paths';

/** The parts of this page's own address. */
export const [slug = '', ...place] = location.pathname
  .slice(SHOP_ROOT.length)
  .split('/')
  .filter(Boolean);

export class Refusal extends Error {
  /** Without a problem, the server was not reached. */
  constructor(readonly problem?: Partial<ProblemDocument>) {
    super(problem?.code);
  }
}

export async function ask<Reply>(path: string, init?: RequestInit) {
  const unreached = (): never => {
    throw new Refusal();
  };
  const response = await fetch(`/api/shops/${slug}${path}`, {
    signal: AbortSignal.timeout(init?.body instanceof Blob ? 240_000 : 20_000),
    ...init,
  }).catch(unreached);
  const body: unknown = await response.json().catch(unreached);
  if (!response.ok) throw new Refusal(body as ProblemDocument);
  return body as Reply;
}

export const put = <Reply>(path: string, fields: object) =>
  ask<Reply>(path, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(fields),
  });

/** `randomUUID` is missing on a page that is served over plain HTTP. */
export const newKey = () =>
  crypto.getRandomValues(new Uint32Array(4)).join('-');

/** The same content goes under the same key until it is `sent`, so a retry is taken once. */
export function useAttemptKey() {
  const last = useRef<{ content: string; key: string }>(undefined);
  return {
    of(content: string) {
      if (last.current?.content !== content) {
        last.current = { content, key: newKey() };
      }
      return last.current.key;
    },
    sent: () => void (last.current = undefined),
  };
}

export interface Loading {
  refusal?: Refusal;
  retry(): void;
}

export function useReply<Reply>(path: string): Loading & { data?: Reply } {
  const [state, setState] = useState<{ data?: Reply; refusal?: Refusal }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    ask<Reply>(path).then(
      data => setState({ data }),
      (refusal: Refusal) => setState(({ data }) => ({ data, refusal })),
    );
  }, [path, attempt]);
  return {
    ...state,
    retry() {
      setState(({ data }) => ({ data }));
      setAttempt(count => count + 1);
    },
  };
}

/** Runs one action at a time, and keeps why the last one failed. */
export function useAction() {
  const [state, setState] = useState<{ isBusy?: true; refusal?: Refusal }>({});
  return {
    ...state,
    async run(action: () => Promise<void>) {
      if (state.isBusy) return;
      setState({ isBusy: true });
      await action().then(
        () => setState({}),
        (refusal: Refusal) => setState({ refusal }),
      );
    },
  };
}
