import type { Scanner } from '@app/device/Scanner';
import { KeyRun } from '@app/features/scan/KeyRun';

import { listen } from './listen';

const MODIFIERS = ['Shift', 'CapsLock', 'AltGraph'];

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}

/** The code was typed into the field before anyone could know that it was a scan. */
function takeBack(field: HTMLInputElement, { length }: string) {
  const end = field.selectionEnd ?? 0;
  field.setRangeText('', Math.max(0, end - length), end);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

export const onHandScan: Scanner['onHandScan'] = listener => {
  const run = new KeyRun();

  function hear(event: KeyboardEvent) {
    const { key, timeStamp: at } = event;
    if (MODIFIERS.includes(key)) return;
    const field = document.querySelector<HTMLInputElement>(':focus:read-write');
    const isFormField = field && field.role !== 'searchbox';
    if (isFormField || event.ctrlKey || event.metaKey || event.repeat) {
      run.end(at);
    } else if (key.length === 1) {
      // A space in a code would press the focused button, and a slash start a search.
      if (!field && run.isUnderWay(at)) swallow(event);
      run.add(key, at);
    } else {
      const typed = run.end(at);
      if (key !== 'Enter' || !typed || (field && typed.mayBeTyped)) return;
      swallow(event);
      if (field) takeBack(field, typed.text);
      listener(typed.text.trim());
    }
  }

  return listen(['keydown'], hear, { capture: true });
};
