import { listen } from '../listen';
import { neighbourOf } from './arrows';
import { keepFocus } from './focus';
import { beforeTab } from './tabOrder';

// React Native for Web presses only buttons with Space.
const TAKES_SPACE =
  'div:is([role=checkbox], [role=menuitem], [role=radio], [role=row], [role=tab])';

function move(event: KeyboardEvent) {
  const { key, target, shiftKey } = event;
  if (!(target instanceof HTMLElement)) return;
  if (event.ctrlKey || event.metaKey || event.altKey) return;
  const next =
    key === 'Tab' ? beforeTab(target, shiftKey) : neighbourOf(target, key);
  if (!next) return;
  event.preventDefault();
  next.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'nearest' });
  if (key !== 'Tab' && next.role === 'radio') next.click();
}

function press(event: KeyboardEvent) {
  const { key, target } = event;
  if (!(target instanceof HTMLElement)) return;
  if (key === ' ' && target.matches(TAKES_SPACE)) {
    event.preventDefault();
    const checkbox = target.querySelector<HTMLElement>('[role=checkbox]');
    if (!event.repeat) (checkbox ?? target).click();
  } else if (key === 'F10' && event.shiftKey) {
    // A Mac has no key for this, so it is done here for every system alike.
    const menu = new MouseEvent('contextmenu', {
      bubbles: true,
      cancelable: true,
    });
    if (!target.dispatchEvent(menu)) event.preventDefault();
  }
}

/** Gives lists, menus, tabs and overlays the keys that their roles promise. */
export function startKeyboard(): void {
  keepFocus();
  // A text field lets no key go up from it.
  listen(['keydown'], move, { capture: true });
  // On the way up, where a hand scanner's spaces never arrive.
  listen(['keydown'], press);
}
