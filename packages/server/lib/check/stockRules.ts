import { kindNames } from '@unbolt/data/records/kinds';

import { stores } from '../records/stores';
import { named, type Rule, unequalSums } from './Rule';

const part = `items."companyId", ${named('items', 'items.id')} as subject`;

const everyRecord = kindNames
  .map(
    kind =>
      `select "companyId", '${kind}' as kind, id from "${stores[kind].table}"`,
  )
  .join(' union all ');

const totalKeys = [
  'warehouseId',
  'status',
  'deleted',
  'condition',
  'side',
  'frontRear',
  'exportGroup',
  'labelPrinted',
];
const totalColumns = totalKeys.map(key => `"${key}"`).join();

export const stockRules: Rule[] = [
  {
    says: 'A part is reserved or sold exactly as its live deal says',
    breaches: `
      select ${part}, format('%s, expected %s',
        items.status || coalesce(' in deal #' || "dealNumber", ''),
        coalesce(held.status || ' in deal #' || number, 'in no deal')) as detail
      from items left join (
        select "itemId", "dealId", number,
          case status when 'issued' then 'sold' else 'reserved' end as status
        from "dealLines" join deals on id = "dealId" where "isLive"
      ) as held on "itemId" = id
      where items.status <> held.status
        or (items."dealId", "dealNumber") is distinct from (held."dealId", number)`,
  },
  {
    says: 'A reserved part is not deleted',
    breaches: `select ${part}, 'deleted' as detail from items where deleted and status = 'reserved'`,
  },
  {
    says: "A part shows its shelf's code",
    breaches: `
      select ${part}, format('shelf %L, expected %L', "shelfCode", code) as detail
      from items left join shelves on shelves.id = "shelfId"
      where "shelfCode" is distinct from code`,
  },
  {
    says: 'Stock totals match the parts',
    breaches: unequalSums({
      keys: totalKeys,
      amounts: ['value', 'cost'],
      counts: ['parts'],
      found: `select "companyId", ${totalColumns}, value, cost, count from "stockTotals"`,
      expected: `select "companyId", ${totalColumns}, price, cost, 1 from items`,
      subject: `format('Parts of warehouse %s, %s', "warehouseId", status)`,
    }),
  },
  {
    says: 'Daily stock totals match the parts in the yard',
    breaches: unequalSums({
      keys: ['day'],
      amounts: ['value', 'cost'],
      counts: ['parts'],
      found: 'select "companyId", day, value, cost, count from "stockDays"',
      expected: `
        select "companyId", "createdAt"::date, price, cost, 1 from items
        where not deleted and status in ('in_stock', 'reserved')`,
      subject: `format('Parts added on %s', day)`,
    }),
  },
  {
    says: 'Every record is in the change feed',
    breaches: `
      select "companyId", format('The %s %s', kind, id) as subject, 'devices never get it' as detail
      from (${everyRecord}) as records
      left join changes using ("companyId", kind, id)
      left join (select * from counters where name = 'changes') as head using ("companyId")
      where (position <= value) is not true`,
  },
];
