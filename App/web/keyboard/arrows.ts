import {
  firstInView,
  frontLayer,
  listOf,
  ROW,
  shownIn,
  tabStopsIn,
} from './controls';

const SEARCH = '[role=searchbox]';
const downwards: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };
const rightwards: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function inRing(controls: HTMLElement[], from: HTMLElement, step: number) {
  return controls.at((controls.indexOf(from) + step) % controls.length);
}

function inMenu(menu: HTMLElement, from: HTMLElement, key: string) {
  const lines = tabStopsIn(menu);
  const step = downwards[key];
  if (step) return inRing(lines, from, step);
  return { Home: lines.at(0), End: lines.at(-1) }[key];
}

/** A list continues upwards into its search field. The focus keeps to its column. */
function inList(from: HTMLElement, step: number) {
  const layer = frontLayer();
  if (!layer) return undefined;
  const row = from.closest<HTMLElement>(ROW);
  if (!row) {
    const [some] = shownIn(layer, ROW);
    const leadsIn = step > 0 && (from === layer || from.matches(SEARCH));
    const entry = leadsIn && some && firstInView(listOf(some));
    return entry ? tabStopsIn(entry)[0] : undefined;
  }

  const rows = listOf(row);
  const next = rows[rows.indexOf(row) + step];
  if (!next) {
    return step < 0 && 'row' in row.dataset
      ? shownIn(layer, SEARCH)[0]
      : undefined;
  }
  const stops = tabStopsIn(next);
  return stops[tabStopsIn(row).indexOf(from)] ?? stops[0];
}

/** The control that an arrow key leads to. */
export function neighbourOf(from: HTMLElement, key: string) {
  const menu = from.closest<HTMLElement>('[role=menu]');
  if (menu) return inMenu(menu, from, key);
  const strip = from.closest<HTMLElement>('[role=tablist], [role=radiogroup]');
  const step = downwards[key] ?? (strip && rightwards[key]);
  if (!step) return undefined;
  return strip ? inRing(tabStopsIn(strip), from, step) : inList(from, step);
}
