import { listen } from '../listen';
import {
  firstInView,
  frontLayer,
  frontOverlay,
  listOf,
  scrollerOf,
  shownIn,
  tabStopsIn,
} from './controls';

/** For this one press, a list that may be endless keeps the stops of a single row. */
function passOverRows(from: HTMLElement) {
  const rows = shownIn(frontLayer() ?? document, '[data-row], article');
  const oneOfEachList = new Map(rows.map(row => [scrollerOf(row), row]));
  const passed = [...oneOfEachList.values()].map(listOf).flatMap(list => {
    const kept = list.find(row => row.contains(from)) ?? firstInView(list);
    return list.filter(row => row !== kept).flatMap(tabStopsIn);
  });
  for (const control of passed) control.tabIndex = -1;
  const stopWaiting = listen(
    ['focusin', 'keyup'],
    () => {
      stopWaiting();
      for (const control of passed) control.tabIndex = 0;
    },
    { capture: true },
  );
}

/** Readies the page for Tab. Gives the control to go to, where the browser would miss it. */
export function beforeTab(from: HTMLElement, isBackwards: boolean) {
  passOverRows(from);
  const overlay = frontOverlay();
  const stops = overlay ? tabStopsIn(overlay) : [];
  // The overlay's own trap would wrap round to its backdrop.
  return isBackwards && from === stops[0] ? stops.at(-1) : undefined;
}
