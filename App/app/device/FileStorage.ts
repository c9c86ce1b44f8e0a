/** What a request streams from disk: a Blob in a browser, an address on a phone. */
export type FileBody = Blob | { uri: string };

/** The files of unsent messages. None is read into memory, and a missing one gives nothing. */
export interface FileStorage {
  /** A key ends in the file's extension, by which iOS knows a video. */
  keep(key: string, file: { uri: string }): Promise<void>;
  uriOf(key: string): Promise<string | undefined>;
  remove(key: string): Promise<void>;
  /** Of a kept file or a chosen one. */
  bodyOf(uri: string): Promise<FileBody>;
  /** Frees the room of a file that the app has made and no longer needs. */
  release(uri: string): void;
}
