import { kindNames } from '@unbolt/data/records/kinds';

import { stores } from '../../records/stores';
import { named, type Rule } from './Rule';

const part = `items."companyId", ${named('items', 'items.id')} as subject`;

const everyRecord = kindNames
  .map(
    kind =>
      `select "companyId", '${kind}' as kind, id from "${stores[kind].table}"`,
  )
  .join(' union all ');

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
    says: 'Every record is in the change feed',
    breaches: `
      select "companyId", format('The %s %s', kind, id) as subject, 'devices never get it' as detail
      from (${everyRecord}) as records
      left join changes using ("companyId", kind, id)
      left join (select * from counters where name = 'changes') as head using ("companyId")
      where (position <= value) is not true`,
  },
];
