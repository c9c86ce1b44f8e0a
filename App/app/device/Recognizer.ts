/** Reads print off a photo, on the device itself. */
export interface Recognizer {
  /** The lines of text in the picture, or '' when it shows none. */
  readText(uri: string): Promise<string>;
}
