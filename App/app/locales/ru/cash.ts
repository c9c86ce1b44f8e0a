import type { cash as english } from '../en/cash';
import type { Translation } from '../Translation';

export const cash: Translation<typeof english> = {};
