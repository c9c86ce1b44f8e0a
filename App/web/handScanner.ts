import type { Scanner } from '@app/device/Scanner';
import { KeyRun } from '@app/features/scan/KeyRun';

import { listen } from './listen';

const MODIFIERS = ['Shift', 'CapsLock', 'AltGraph'];

function swallow(event: KeyboardEvent) {
  event.preventDefault();
  event.stopPropagation();
}

/** Capitals mark a field for codes. A password manager types as fast as a scanner. */
const keepsFastKeys = (field: HTMLInputElement) =>
  field.getAttribute('autocapitalize') === 'characters' ||
  field.type === 'password';

/** A code is typed into the field before anyone can know that it is a scan. This gives the way back. */
function remember(field: HTMLInputElement) {
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    // Past React's own setter, or it would see no change.
    Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
    if (selectionStart !== null) {
      field.setSelectionRange(selectionStart, selectionEnd);
    }
    field.dispatchEvent(new Event('input', { bubbles: true }));
  };
}

export const onHandScan: Scanner['onHandScan'] = listener => {
  const run = new KeyRun();
  let restoreField: (() => void) | null = null;

  function hear(event: KeyboardEvent) {
    const { key, timeStamp: at } = event;
    // Autofill sends a keydown with no key.
    if (!key || MODIFIERS.includes(key)) return;
    const field = document.querySelector<HTMLInputElement>(':focus:read-write');
    const isShortcut = event.ctrlKey || event.metaKey;
    if ((field && keepsFastKeys(field)) || isShortcut || event.repeat) {
      run.end(at);
    } else if (key.length === 1) {
      if (!run.isUnderWay(at)) restoreField = field && remember(field);
      // A space in a code would press the focused button, and a slash start a search.
      else if (!field) swallow(event);
      run.add(key, at);
    } else {
      const typed = run.end(at);
      if (key !== 'Enter' || !typed || (field && typed.mayBeTyped)) return;
      swallow(event);
      restoreField?.();
      listener(typed.text.trim());
    }
  }

  return listen(['keydown'], hear, { capture: true });
};
