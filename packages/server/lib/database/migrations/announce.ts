/** Puts a table's rows into their companies' change feeds. Released migrations depend on this text. */
export const announce = (kind: string, table: string) => `
with counter as (
  insert into counters
  select "companyId", 'changes', count(*) from "${table}" group by 1
  on conflict ("companyId", name)
    do update set value = counters.value + excluded.value
  returning "companyId", value
)
insert into changes
select "companyId", '${kind}', id,
  counter.value + 1 - row_number() over (partition by "companyId")
from "${table}" join counter using ("companyId");`;
