import { moveBalance } from '../customers/balance';
import { customerCommands } from '../customers/commands';
import { digitsOf } from '../customers/dialling';
import {
  type BalanceEntry,
  blankCustomer,
  type Customer,
} from '../customers/schema';
import { sum } from '../money';
import { changedFields, newId } from '../records/record';
import { codeKey } from '../search/folding';
import type { ValuesOf } from './Column';
import type { customerColumns } from './columns';
import { type Batch, FirstRows, type Importer, type Line } from './Importer';

interface CustomerLine extends Line<ValuesOf<typeof customerColumns>> {
  id: string;
}

export type KnownCustomer = Pick<Customer, 'id' | 'name' | 'phone' | 'email'>;

/** Spellings of a phone differ only before its last digits: +7, 8 or nothing. */
const PHONE_DIGITS = 10;
const MIN_PHONE_DIGITS = 5;

/** A customer is known by their phone, else by their email, else by their name. */
function identityOf({
  name = '',
  phone = '',
  email = '',
}: Partial<KnownCustomer>) {
  const digits = digitsOf(phone).slice(-PHONE_DIGITS);
  if (digits.length >= MIN_PHONE_DIGITS) return { field: 'phone', key: digits };
  const field = email ? 'email' : 'name';
  return { field, key: `${field} ${codeKey(email || name)}` };
}

/**
 * An opening balance starts a ledger. It is given again only when the ledger
 * holds nothing but other opening balances that a manager has reversed.
 */
const takesOpening = (ledger: BalanceEntry[], amount: number) =>
  amount > 0 &&
  ledger.every(
    entry => entry.source === 'opening' && entry.amount !== amount,
  ) &&
  sum(ledger.map(entry => entry.amount)) === 0;

function openBalance(
  { work, report }: Batch,
  { row, values }: CustomerLine,
  customer: Customer,
  ledger: BalanceEntry[],
) {
  const { balance: amount = customer.balance } = values;
  if (takesOpening(ledger, amount)) {
    report.tally.value += amount;
    // The money came in before Unbolt, so the cash book has no part in it.
    return moveBalance(work, customer, {
      id: newId(),
      amount,
      source: 'opening',
    });
  }
  const isKnown =
    amount === customer.balance ||
    ledger.some(entry => entry.source === 'opening' && entry.amount === amount);
  if (!isKnown) report.note(row, { cause: 'balance_kept', field: 'balance' });
  return customer;
}

export function importCustomers(
  known: readonly KnownCustomer[],
): Importer<CustomerLine> {
  const firstRows = new FirstRows();
  const byIdentity = new Map<string, KnownCustomer[]>();
  for (const customer of known) {
    const { key } = identityOf(customer);
    if (!byIdentity.get(key)?.push(customer)) byIdentity.set(key, [customer]);
  }

  return {
    waits: () => false,

    admit(row, values, report) {
      const { field, key } = identityOf(values);
      const matches = byIdentity.get(key) ?? [];
      const [match, another] =
        matches.length > 1
          ? matches.filter(
              ({ name }) => codeKey(name) === codeKey(values.name ?? ''),
            )
          : matches;
      if (matches.length > 1 && (!match || another)) {
        return report.refuse(row, { cause: 'several_match', field });
      }
      if (!match && !values.name)
        return report.refuse(row, { cause: 'required', field: 'name' });
      return firstRows.claim(key, row, field, report)
        ? { row, values, id: match?.id ?? newId() }
        : undefined;
    },

    async write(batch, lines) {
      const { work, report } = batch;
      const held = await work.findAll('customer', {
        id: lines.map(({ id }) => id),
      });
      const customerId = held.map(({ id }) => id);
      const entries = await work.findAll(
        'balanceEntry',
        { customerId },
        'none',
      );
      const isNew = (id: string) => !customerId.includes(id);
      const applied = await batch.remember(
        lines.map(line => ({
          line,
          recordId: line.id,
          isNew: isNew(line.id),
          cardIds: [],
          links: [],
        })),
      );
      const made = work.createMany(
        'customer',
        lines
          .filter(({ id }) => isNew(id))
          .map(({ id, values }) => ({
            ...blankCustomer,
            ...values,
            id,
            balance: 0,
            archived: false,
          })),
      );
      const customers = new Map(
        [...held, ...made].map(each => [each.id, each]),
      );

      for (const line of lines) {
        const { id } = line;
        const { balance: _opening, ...fields } = line.values;
        const before = customers.get(id) as Customer;
        const isEdited =
          !applied.has(id) &&
          Object.keys(changedFields(before, fields)).length > 0;
        const edited = isEdited
          ? await customerCommands.saveCustomer(work, { ...fields, id })
          : before;
        const ledger = entries.filter(entry => entry.customerId === id);
        const isSame = openBalance(batch, line, edited, ledger) === before;
        report.tally[
          isNew(id) ? 'created' : isSame ? 'unchanged' : 'updated'
        ]++;
      }
    },
  };
}
