export type Shortcut = '/' | 'Escape';

/** What only a browser window has. Each listener stops when its result is called. */
export interface Desk {
  onShortcut(key: Shortcut, listener: () => void): () => void;
  focusScreen(): void;
  askBeforeLeaving(): () => void;
  /** Open sheets, dialogs and menus together. */
  countOverlays(): number;
  /** The address now, and again when a link changes only its fragment. */
  watchAddress(listener: (url: string) => void): () => void;
  /** Leaves no link's secret in the address bar or behind the Back button. */
  clearAddress(): void;
  setLanguage(language: string): void;
}
