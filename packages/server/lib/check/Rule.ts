export interface Rule {
  says: string;
  /** SQL for the "companyId", subject and detail of each record that breaks it. */
  breaches: string;
}

export interface Breach {
  rule: string;
  companyId: string;
  /** The record as people know it, with its id. */
  subject: string;
  detail: string;
}

export const money = (minorUnits: string) =>
  `round((${minorUnits}) / 100.0, 2)`;

const labels = {
  customers: `'Customer ' || to_json(name)`,
  deals: `'Deal #' || number`,
  desks: `'Desk ' || to_json(name)`,
  donors: `'Donor ' || to_json(number)`,
  items: `'Part ' || to_json(article)`,
};

export const named = (table: keyof typeof labels, id: string) =>
  `concat((select ${labels[table]} from ${table} named where named.id = ${id}), ' (', ${id}, ')')`;

interface Sums {
  /** Besides the company. */
  keys: string[];
  amounts: string[];
  counts?: string[];
  /** Two queries for the company, keys, amounts and counts, in that order. */
  found: string;
  expected: string;
  subject: string;
}

/** The keys whose sums differ between two queries. A missing row counts as zero. */
export function unequalSums({ amounts, counts = [], ...sums }: Sums): string {
  const keys = ['companyId', ...sums.keys].map(key => `"${key}"`).join();
  const figures = [...amounts, ...counts];
  const sumOf = (figure: string, weight: number) => {
    const sum = `coalesce(sum(${figure}) filter (where weight = ${weight}), 0)`;
    return amounts.includes(figure) ? money(sum) : sum;
  };
  const differs = (figure: string) => `sum(weight * ${figure}) <> 0`;
  const details = figures.map(
    figure => `case when ${differs(figure)} then
      format('${figure} %s, expected %s', ${sumOf(figure, 1)}, ${sumOf(figure, -1)}) end`,
  );
  return `
    select "companyId", ${sums.subject} as subject, concat_ws('; ', ${details.join()}) as detail
    from (
      select 1, * from (${sums.found}) as found
      union all select -1, * from (${sums.expected}) as expected
    ) as sides (weight, ${keys}, ${figures.join()})
    group by ${keys} having ${figures.map(differs).join(' or ')}`;
}
