export default `
-- With the price, so that the list's count and value need only the index.
create index items_without_photo on items ("companyId", "createdAt", id) include (price)
  where photos = '[]' and not deleted and status in ('in_stock', 'reserved');
`;
