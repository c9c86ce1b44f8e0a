// The keyboard finds its way by the roles that the UI kit gives its elements.

export const ROW =
  '[data-row], article, [role=menuitem], [role=listitem], nav button, [role=row][tabindex]:not([data-row] *)';
const CONTROL = 'a[href], button, input, textarea, [tabindex]';

export const isShown = (element: Element) =>
  element.getClientRects().length > 0 &&
  getComputedStyle(element).visibility === 'visible';

export const shownIn = (scope: ParentNode, selector: string) =>
  [...scope.querySelectorAll<HTMLElement>(selector)].filter(isShown);

export const tabStopsIn = (scope: HTMLElement) =>
  [scope, ...shownIn(scope, CONTROL)].filter(
    control => control.tabIndex >= 0 && !control.matches(':disabled'),
  );

export const frontOverlay = () => shownIn(document, '[aria-modal]').at(-1);

/** The sheet, dialog or menu on top, or else the screen. */
export const frontLayer = () =>
  frontOverlay() ?? shownIn(document, 'main').at(-1);

export function scrollerOf(element: Element): Element {
  const parent = element.parentElement;
  if (!parent) return element;
  return getComputedStyle(parent).overflow.includes('auto')
    ? parent
    : scrollerOf(parent);
}

const topOf = (element: Element) => element.getBoundingClientRect().top;

/** A row's whole list, from the top. Long lists recycle their rows, so the page's order says nothing. */
export const listOf = (row: Element) =>
  shownIn(scrollerOf(row), ROW)
    .filter(each => each === row || tabStopsIn(each).length > 0)
    .sort((a, b) => topOf(a) - topOf(b));

/** Where the focus enters a list. */
export const firstInView = (rows: HTMLElement[]) =>
  rows.find(row => topOf(row) >= topOf(scrollerOf(row))) ?? rows.at(-1);
