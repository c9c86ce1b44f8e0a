import type { Scanner } from '@app/device/Scanner';

import { onHandScan } from './handScanner';
import Viewfinder from './Viewfinder';

export const scanner: Scanner = {
  Viewfinder,
  onHandScan,

  onPermissionChange(listener) {
    const stop = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      permission =>
        permission.addEventListener('change', listener, {
          signal: stop.signal,
        }),
      // Not every browser tells; "Try again" serves there.
      () => {},
    );
    return () => stop.abort();
  },
};
