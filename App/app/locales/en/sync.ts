export const sync = {
  noConnection: 'No connection.',
  badges: { queued: 'Queued', refused: 'Not saved' },
};
