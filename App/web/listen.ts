/** Listens to the window until the returned function is called. */
export function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
  options?: AddEventListenerOptions,
): () => void {
  const stop = new AbortController();
  for (const name of names) {
    window.addEventListener(name, listener, {
      ...options,
      signal: stop.signal,
    });
  }
  return () => stop.abort();
}
