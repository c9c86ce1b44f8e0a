/**
 * Runs with a signal that fires when the time is up or the server stops.
 * In Node 20, `AbortSignal.any` leaks beside a signal that lives for good.
 */
export async function withDeadline<Result>(
  ms: number,
  stopping: AbortSignal | undefined,
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  stopping?.throwIfAborted();
  const deadline = new AbortController();
  const abort = () => deadline.abort();
  const timer = setTimeout(abort, ms);
  stopping?.addEventListener('abort', abort);
  try {
    return await run(deadline.signal);
  } finally {
    clearTimeout(timer);
    stopping?.removeEventListener('abort', abort);
  }
}
