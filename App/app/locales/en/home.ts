export const home = {
  title: 'Home',
  search: 'Article or shelf code',
  noCode: 'No article or shelf is called “{{code}}”.',
  searchStock: 'Search names and numbers',
  revenue: 'Revenue today',
  deals: 'Deals',
  newItems: 'New items',
  recent: 'Recently viewed',
};
