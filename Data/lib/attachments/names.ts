import { MAX_FILE_NAME } from './schema';

const EXTENSION = /(\.\w{1,5})?$/;
const UNSAFE = /[/\\\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

/** No folders, and none of the marks that make "fdp.exe" read as "exe.pdf". */
export const plainName = (name: string) =>
  name
    .slice(-MAX_FILE_NAME)
    .replace(UNSAFE, '_')
    .trim()
    .replace(/^\.*$/, 'file');

/** With its dot, or empty. */
export const extensionOf = (name: string) => EXTENSION.exec(name)?.[0] ?? '';

export const withExtension = (name: string, extension: string) =>
  plainName(name.replace(EXTENSION, `.${extension}`));
