export const deals = {
  reserve: 'Reserve',
};
