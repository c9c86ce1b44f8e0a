import type { analytics as english } from '../en/analytics';
import type { Translation } from '../Translation';

export const analytics: Translation<typeof english> = {};
