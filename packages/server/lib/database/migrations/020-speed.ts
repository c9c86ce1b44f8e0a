const statistics = (table: string, target: number, columns: string) =>
  `alter table "${table}" ${columns
    .split(/\s+/)
    .map(column => `alter "${column}" set statistics ${target}`)
    .join(', ')};`;

export default `
-- Long lists are merged at a third of the cost. Upkeep empties them before they slow a search.
alter index "items_searchText_idx" set (gin_pending_list_limit = 4096);
alter index "deals_searchText_idx" set (gin_pending_list_limit = 1024);

-- Each of these rows has another key, never null, that includes the company.
alter table items drop constraint "items_companyId_fkey";
alter table comments drop constraint "comments_companyId_fkey";
alter table messages drop constraint "messages_companyId_fkey";
alter table "cashEntries" drop constraint "cashEntries_companyId_fkey";
alter table "revenueEntries" drop constraint "revenueEntries_companyId_fkey";

-- Nothing refers to these.
alter table comments drop constraint "comments_id_companyId_key";
alter table "revenueEntries" drop constraint "revenueEntries_id_companyId_key";

-- An import has its tables analysed several times. No plan depends on these columns.
${statistics(
  'items',
  0,
  `version updatedAt article oemNumber crossNumbers maker marking applicability car
  shelfCode lastShelfId cost installPrice marketplacePrices textBlock dealNumber`,
)}
${statistics('comments', 0, 'version updatedAt authorId authorName text')}
${statistics('history', 0, 'changes deviceId at')}
-- These tables are read by key, so a tenth of the usual sample will do.
${statistics('comments', 10, 'id companyId itemId createdAt')}
${statistics('history', 10, 'companyId kind recordId version action userId')}
${statistics('codes', 10, 'companyId key recordId')}
${statistics('itemNumbers', 10, 'companyId key itemId')}
`;
