/**
 * The columns of every record. Foreign keys point at ("companyId", id), so no
 * row can refer to another company's. Released migrations depend on this text.
 */
export const recordColumns = `
  id uuid primary key,
  "companyId" uuid not null references companies,
  version integer not null,
  "createdAt" timestamptz(3) not null,
  "updatedAt" timestamptz(3) not null,
  unique (id, "companyId")`;

export const sameCompany = (column: string, table: string) =>
  `foreign key ("${column}", "companyId") references "${table}" (id, "companyId")`;
