export type Shortcut = '/' | 'Escape';

/** What only a browser window has. Each listener stops when its result is called. */
export interface Desk {
  onShortcut(key: Shortcut, listener: () => void): () => void;
  askBeforeLeaving(): () => void;
  setLanguage(language: string): void;
}
