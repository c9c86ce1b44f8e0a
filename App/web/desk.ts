import type { Desk } from '@app/device/Desk';

import { focusScreen } from './keyboard/focus';
import { listen } from './listen';

const isBusy = ({ target }: KeyboardEvent) =>
  target instanceof Element &&
  target.closest('input, textarea, [aria-modal]:not(:has([role=searchbox]))');

export const desk: Desk = {
  // Dialogs take Escape on its way up, and keep it from getting here.
  onShortcut: (key, listener) =>
    listen([key === 'Escape' ? 'keyup' : 'keydown'], event => {
      const isPressed =
        key === '/'
          ? (event.key === '/' || event.code === 'Slash') && !isBusy(event)
          : event.key === key;
      if (!isPressed || event.ctrlKey || event.metaKey) return;
      event.preventDefault();
      listener();
    }),

  focusScreen,

  askBeforeLeaving: () =>
    listen(['beforeunload'], event => event.preventDefault()),

  countOverlays: () => document.querySelectorAll('[aria-modal]').length,

  watchAddress(listener) {
    listener(location.href);
    return listen(['hashchange'], event => listener(event.newURL));
  },

  clearAddress: () => history.replaceState(null, '', '/'),

  setLanguage(language) {
    document.documentElement.lang = language;
  },
};
