import { listen } from '../listen';
import { frontLayer, isShown, shownIn } from './controls';

const PANE = '[role=complementary]';
const ONLY_MOVES = /^(Tab|Shift|Arrow)/;

/** The next Tab goes to the first control in it. */
function startAt(place: HTMLElement) {
  place.tabIndex = -1;
  place.addEventListener('blur', () => place.removeAttribute('tabindex'), {
    once: true,
  });
  place.focus({ preventScroll: true });
}

export function focusScreen(): void {
  const screen = frontLayer();
  if (screen) startAt(screen);
}

/**
 * While the keyboard is in use, a new screen takes the focus, and whatever
 * closes gives it back to the control that was last used beneath it.
 */
export function keepFocus(): void {
  let used: HTMLElement[] = [];
  let place: HTMLElement | undefined;
  let wasEscape = false;
  let frame = 0;

  const placeIn = (layer?: HTMLElement) =>
    layer && (shownIn(layer, PANE)[0] ?? layer);

  function settle() {
    const layer = frontLayer();
    const former = place;
    place = placeIn(layer);
    const hasClosed = wasEscape && used[0]?.isConnected === false;
    if (!layer || !place || (place === former && !hasClosed)) return;
    wasEscape = false;
    if (layer.querySelector(':focus:read-write')) return;
    const last = used.find(each => layer.contains(each) && isShown(each));
    const hasOnlyGainedPane = former === layer && place !== layer;
    if (!hasOnlyGainedPane) last?.focus({ preventScroll: true });
    if (!layer.ariaModal && !layer.contains(document.activeElement)) {
      startAt(place);
    }
  }

  const changes = new MutationObserver(() => {
    cancelAnimationFrame(frame);
    // By then an overlay has made its own, rougher move of the focus.
    frame = requestAnimationFrame(settle);
  });

  function note(event: KeyboardEvent | PointerEvent) {
    if (event instanceof KeyboardEvent) {
      wasEscape = event.key === 'Escape';
      const layer = frontLayer();
      if (!place || layer?.matches(':focus-within')) place = placeIn(layer);
      changes.observe(document.body, {
        subtree: true,
        childList: true,
        attributeFilter: ['aria-hidden'],
      });
      if (ONLY_MOVES.test(event.key)) return;
    } else {
      changes.disconnect();
      cancelAnimationFrame(frame);
      place = undefined;
    }
    const control =
      event.target instanceof Element &&
      event.target.closest<HTMLElement>('[tabindex="0"], input, textarea');
    if (!control) return;
    used = [
      control,
      ...used.filter(each => each !== control && each.isConnected),
    ];
  }

  listen(['keydown', 'pointerdown'], note, { capture: true });
}
