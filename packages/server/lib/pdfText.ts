import { createRequire } from 'node:module';

// PDF's built-in fonts have no Cyrillic.
const roboto = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`,
  );
export const REGULAR = roboto('400Regular');
export const BOLD = roboto('600SemiBold');

/** Pasted tabs and carriage returns would print as boxes. */
export const printable = (text: string) => text.replace(/[^\P{Cc}\n]/gu, ' ');
