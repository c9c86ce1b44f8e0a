import type { documents as english } from '../en/documents';
import type { Translation } from '../Translation';

export const documents: Translation<typeof english> = {};
