import type { cash as english } from '../en/cash';
import type { Translation } from '../Translation';

export const cash: Translation<typeof english> = {
  desk: 'Касса',
  method: 'Способ оплаты',
  methods: { cash: 'Наличные', bank: 'Расчётный счёт', acquiring: 'Карта' },
};
