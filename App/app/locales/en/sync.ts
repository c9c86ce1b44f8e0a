export const sync = {
  noConnection: 'No connection.',
};
