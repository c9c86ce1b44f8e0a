export default {
  arrowParens: 'avoid',
  singleQuote: true,
  trailingComma: 'all',
};
