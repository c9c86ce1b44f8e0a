import type { OfferedFile } from './Pictures';

/** It lasts until the app closes, unless `FileStorage` keeps it. */
export interface LocalFile {
  uri: string;
  bytes: number;
}

export interface ChosenFile extends LocalFile, OfferedFile {
  /** As the system guesses it from the name. */
  mediaType: string;
}

/** Takes files of any kind from other apps. A cancelled pick gives none. */
export interface FilePicker {
  pickFiles(limit: number): Promise<ChosenFile[]>;
  /** Photos and videos. */
  pickFromGallery(limit: number): Promise<ChosenFile[]>;
  /** On a phone, whose fields paste only text. */
  readClipboard?(): Promise<ChosenFile[]>;
  /** In a browser. It listens until its result is called. */
  onDropOrPaste?(listener: (files: ChosenFile[]) => void): () => void;
}
