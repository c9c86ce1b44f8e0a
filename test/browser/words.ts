import { createRequire } from 'node:module';

// To Node, App/ is CommonJS.
const load = createRequire(import.meta.url);

export const { en } = load('../../App/app/locales/en');
export const { ru } = load('../../App/app/locales/ru');
