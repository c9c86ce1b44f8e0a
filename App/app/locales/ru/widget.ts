import type { widget as english } from '../en/widget';
import type { Translation } from '../Translation';

export const widget: Translation<typeof english> = {
  asOf: 'На {{time}}',
  open: 'Откройте Unbolt, чтобы увидеть итоги дня',
  signIn: 'Войдите, чтобы видеть итоги дня',
};
