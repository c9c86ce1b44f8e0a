import type { customers as english } from '../en/customers';
import type { Translation } from '../Translation';

export const customers: Translation<typeof english> = {};
