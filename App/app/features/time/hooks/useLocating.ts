import { useState } from 'react';

import { useDevice } from '@app/device/Device';
import type { LocationBarrier } from '@app/device/Location';

/** Asks the device where it is, and remembers what barred it from saying. */
export function useLocating() {
  const { location } = useDevice();
  const [barrier, setBarrier] = useState<LocationBarrier>();
  return {
    barrier,
    async locate() {
      const reading = await location.read();
      setBarrier(reading.barrier);
      return { fix: reading.fix, isBarred: Boolean(reading.barrier) };
    },
  };
}
