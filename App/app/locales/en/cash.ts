export const cash = {
  desk: 'Desk',
  method: 'Method',
  methods: { cash: 'Cash', bank: 'Bank account', acquiring: 'Card' },
};
