import { registerSW } from 'virtual:pwa-register';

import type { Releases } from '@app/device/Connection';

import { listen } from './listen';

/** Watched from the start: the browser may fetch a release before the app has registered. */
function workerReplaced(): Promise<void> {
  const { serviceWorker }: Partial<Navigator> = navigator;
  let worker = serviceWorker?.controller;
  return new Promise(resolve =>
    serviceWorker?.addEventListener('controllerchange', () => {
      if (worker) resolve();
      worker = serviceWorker.controller;
    }),
  );
}

/** Installs the service worker, which opens the app offline and fetches each new release. */
export function followReleases(): Releases {
  registerSW({
    // By default it would reload by itself, over an open form.
    onNeedReload: () => {},
    onRegisteredSW: (_url, registration) =>
      listen(['focus', 'online'], () => registration?.update().catch(() => {})),
    // Without this, a browser that is short of space may clear the outbox.
    onOfflineReady: () => void navigator.storage.persist(),
  });
  return { newer: workerReplaced(), reload: () => window.location.reload() };
}
