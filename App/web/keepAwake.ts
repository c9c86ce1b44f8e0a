/** A plain-http address has no wake lock, and a browser may refuse one on a low battery. */
export function keepAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  // The browser drops it whenever the tab is hidden.
  const take = () => {
    lock = navigator.wakeLock?.request().catch(() => undefined);
  };
  take();
  document.addEventListener('visibilitychange', take);
  return () => {
    document.removeEventListener('visibilitychange', take);
    void lock?.then(held => held?.release());
  };
}
