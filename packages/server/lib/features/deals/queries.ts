import { sql, type SqlBool } from 'kysely';

import type { DealFilter } from '@unbolt/data/deals/routes';
import type { Paging } from '@unbolt/data/route';
import { searchWords } from '@unbolt/data/search/folding';

import { plannedEachTime } from '../../database/statements';
import type { CompanyData } from '../../records/CompanyData';
import { containing } from '../../records/containing';
import { pageOf } from '../../records/paging';
import type { ReadContext } from '../../records/Reads';
import { hasPhone } from '../customers/phones';

/** One or two characters are inside most deals: digits match a whole word, letters its start. */
function anchoredIfShort(spelling: string): string {
  if (spelling.length > 2) return spelling;
  return /^\d+$/.test(spelling) ? ` ${spelling} ` : ` ${spelling}`;
}

export const DEAL_NUMBER = /^([#№])?\s*(\d{1,15})$/;

function answering(data: CompanyData, q: string) {
  const [, sign, number] = DEAL_NUMBER.exec(q) ?? [];
  const hasNumber = number && sql<SqlBool>`number = ${number}`;
  if (sign && hasNumber) return hasNumber;

  const words = searchWords(q).map(word =>
    containing(word.map(anchoredIfShort)),
  );
  const phone = hasPhone(q);
  const callers = phone && data.from('customers').select('id').where(phone);
  const tests = [
    sql.join([sql`true`, ...words], sql` and `),
    hasNumber,
    callers && sql`"customerId" = any(array${callers})`,
  ];
  return sql<SqlBool>`(${sql.join(tests.filter(Boolean), sql` or `)})`;
}

function movedRevenue(data: CompanyData, { from, to, clerkId }: DealFilter) {
  let entries = data.from('revenueEntries');
  if (from) entries = entries.where('day', '>=', from);
  if (to) entries = entries.where('day', '<=', to);
  return clerkId ? entries.where('clerkId', '=', clerkId) : entries;
}

export function matchingDeals({ data, now }: ReadContext, filter: DealFilter) {
  const { q, status, customerId, issuedOn, donorId } = filter;
  // Literals, so that a prepared statement can use the partial indexes.
  let deals = data
    .records('deal')
    .where('archived', '=', sql.lit(filter.archived ?? false))
    .where(where => where.and({ customerId, issuedOn }));
  if (status) deals = deals.where('status', '=', sql.lit(status));
  if (filter.open)
    deals = deals.where(sql<SqlBool>`status in ('reserved', 'paid')`);
  if (filter.overdue) {
    deals = deals.where(
      sql<SqlBool>`status = 'reserved' and "reservedUntil" < ${now}`,
    );
  }
  if (filter.refundDue) deals = deals.where('refundDue', '>', sql.lit(0));
  if (filter.from || filter.to || filter.clerkId) {
    const entries = movedRevenue(data, filter);
    const newest = entries.select(({ fn }) => fn.max('dealNumber').as('max'));
    // The bound spares a walk through every deal made since.
    deals = deals
      .where('id', 'in', entries.select('dealId'))
      .where('number', '<=', newest)
      .modifyEnd(plannedEachTime);
  }
  if (donorId) {
    const soldParts = data
      .from('items')
      .select('dealId')
      .where(where => where.and({ donorId, status: 'sold' }));
    deals = deals.where(sql<SqlBool>`id = any(array${soldParts})`);
  }
  return q ? deals.where(answering(data, q)) : deals;
}

/** Newest first, but the deal whose number was typed comes before all. */
export function findDeals(context: ReadContext, query: DealFilter & Paging) {
  const [, , typed] = DEAL_NUMBER.exec(query.q ?? '') ?? [];
  const columns = typed ? [sql`(number = ${typed})`, 'number'] : ['number'];
  return pageOf(
    matchingDeals(context, query),
    { columns, descending: true },
    query,
    ({ number }) => (typed ? [number === Number(typed), number] : [number]),
  );
}
