/** Pasted pictures and files come through `Pictures` and `FilePicker`. */
export interface Clipboard {
  copyText(text: string): Promise<void>;
}
