export const members = {
  pick: 'Choose a colleague',
  search: 'Name',
  nobodyElse: 'Nobody else to choose',
};
