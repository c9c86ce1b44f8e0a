import type { Scanner } from '@app/device/Scanner';

import { scanner as real } from '../../../App/web/scanner';
import { Setting, useSetting } from '../Setting';
import { StandInScanner } from './StandInScanner';

export const standIn = new StandInScanner();
export const isCameraReal = new Setting(false);

const together =
  (...stops: ((() => void) | undefined)[]) =>
  () =>
    stops.forEach(stop => stop?.());

/** The stand-in, or the browser's own camera if the panel says so. A real hand scanner always works. */
export const devScanner: Scanner = {
  Viewfinder: function ChosenViewfinder(props) {
    const { Viewfinder } = useSetting(isCameraReal) ? real : standIn;
    return <Viewfinder {...props} />;
  },
  get openSettings() {
    return isCameraReal.get() ? undefined : standIn.openSettings;
  },
  onPermissionChange: listener =>
    together(
      isCameraReal.follow(listener),
      standIn.onPermissionChange(listener),
      real.onPermissionChange?.(listener),
    ),
  onHandScan: listener =>
    together(standIn.onHandScan(listener), real.onHandScan(listener)),
};
