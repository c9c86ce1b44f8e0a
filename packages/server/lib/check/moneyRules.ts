import { money, named, type Rule, unequalSums } from './Rule';

const netCash = `case direction when 'in' then amount else -amount end`;

const keptLines = (statuses: string) => `
  "dealLines" join (select id as "dealId", status from deals) as deal using ("dealId")
  where "isLive" and status in (${statuses})`;

const deal = named('deals', '"dealId"');
const customer = named('customers', '"customerId"');

export const moneyRules: Rule[] = [
  {
    says: 'Cash equals revenue, balances, prepaid deals and refunds due',
    breaches: unequalSums({
      keys: [],
      amounts: ['cash'],
      // Opening balances are cash that came in before the books began.
      found: `
        select "companyId", ${netCash} from "cashEntries" where source <> 'manual'
        union all select "companyId", amount from "balanceEntries" where source = 'opening'`,
      expected: `
        select "companyId", amount from "revenueEntries"
        union all select "companyId", balance from customers
        union all select "companyId", total from deals where status = 'paid'
        union all select "companyId", "refundDue" from deals`,
      subject: `'The cash book'`,
    }),
  },
  {
    says: 'A balance is the sum of its ledger',
    breaches: unequalSums({
      keys: ['customerId'],
      amounts: ['balance'],
      found: 'select "companyId", id, balance from customers',
      expected:
        'select "companyId", "customerId", amount from "balanceEntries"',
      subject: customer,
    }),
  },
  {
    says: 'A ledger runs from row to row and never below zero',
    breaches: `
      select "companyId", ${customer} as subject,
        format('row %s shows %s, and the rows add up to %s', id, ${money('"balanceAfter"')}, ${money('running')}) as detail
      from (
        select *, sum(amount) over (partition by "customerId" order by "customerVersion") as running
        from "balanceEntries"
      ) as ledger
      where "balanceAfter" <> running or running < 0`,
  },
  {
    says: 'Top-ups and withdrawals are in the cash book',
    breaches: unequalSums({
      keys: ['customerId'],
      amounts: ['cash'],
      found: `
        select "companyId", "customerId", ${netCash} from "cashEntries"
        where source in ('top_up', 'withdrawal')`,
      expected: `
        select "companyId", "customerId", amount from "balanceEntries"
        where source not in ('payment', 'opening')`,
      subject: customer,
    }),
  },
  {
    says: 'A reversal mirrors its cash entry',
    breaches: `
      select back."companyId", format('Cash entry of %s (%s)', back.day, back.id) as subject,
        format('differs from %s', entry.id) as detail
      from "cashEntries" back join "cashEntries" entry on entry.id = back."reversesId"
      where (-back.amount, back.direction, back."deskId", back.method)
        <> (entry.amount, entry.direction, entry."deskId", entry.method)`,
  },
  {
    says: "A deal's total is the sum of its lines",
    breaches: unequalSums({
      keys: ['dealId'],
      amounts: ['total'],
      found: 'select "companyId", id, total from deals',
      expected: `select "companyId", id, (jsonb_array_elements(lines) ->> 'price')::bigint from deals`,
      subject: deal,
    }),
  },
  {
    says: 'A deal holds the money for its unreturned lines and its refund due',
    breaches: unequalSums({
      keys: ['dealId'],
      amounts: ['paid'],
      found: `
        select "companyId", "dealId", ${netCash} from "cashEntries"
        where source in ('payment', 'refund', 'return_payout')
        union all select "companyId", "dealId", -amount from "balanceEntries" where source = 'payment'`,
      expected: `
        select "companyId", "dealId", price from ${keptLines(`'paid', 'issued'`)}
        union all select "companyId", id, "refundDue" from deals`,
      subject: deal,
    }),
  },
  {
    says: 'Revenue is the issued, unreturned lines',
    breaches: unequalSums({
      keys: ['dealId'],
      amounts: ['revenue'],
      counts: ['parts'],
      found:
        'select "companyId", "dealId", amount, quantity from "revenueEntries"',
      expected: `select "companyId", "dealId", price, 1 from ${keptLines(`'issued'`)}`,
      subject: deal,
    }),
  },
  {
    says: 'Daily cash totals match the cash book',
    breaches: unequalSums({
      keys: ['day', 'deskId', 'method'],
      amounts: ['income', 'expense'],
      counts: ['payments'],
      found:
        'select "companyId", day, "deskId", method, income, expense, payments from "cashDays"',
      expected: `
        select "companyId", day, "deskId", method,
          amount * (direction = 'in')::int, amount * (direction = 'out')::int,
          (direction = 'in')::int * case when "reversesId" is null then 1 else -1 end
        from "cashEntries"`,
      subject: `format('%s, %s, %s', ${named('desks', '"deskId"')}, method, day)`,
    }),
  },
  {
    says: 'Daily revenue totals match the sales',
    breaches: unequalSums({
      keys: ['day', 'clerkId'],
      amounts: ['revenue'],
      counts: ['parts'],
      found:
        'select "companyId", day, "clerkId", revenue, parts from "revenueDays"',
      expected:
        'select "companyId", day, "clerkId", amount, quantity from "revenueEntries"',
      subject: `format('Sales of %s by user %s', day, "clerkId")`,
    }),
  },
  {
    says: "A donor's totals match the sales of its parts",
    breaches: unequalSums({
      keys: ['donorId'],
      amounts: ['revenue'],
      counts: ['parts'],
      found: 'select "companyId", "donorId", revenue, parts from "donorSales"',
      expected: `
        select items."companyId", "donorId", amount, quantity
        from "revenueEntries" join items on items.id = "itemId" where "donorId" is not null`,
      subject: named('donors', '"donorId"'),
    }),
  },
];
