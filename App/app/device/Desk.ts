export type Shortcut = '/' | 'Escape';

/** What only a browser window has. Each listener stops when its result is called. */
export interface Desk {
  onShortcut(key: Shortcut, listener: () => void): () => void;
  askBeforeLeaving(): () => void;
  /** Open sheets, dialogs and menus together. */
  countOverlays(): number;
  setLanguage(language: string): void;
}
