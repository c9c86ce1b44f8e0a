import type * as z from 'zod';

import { check, faultMessages, type FieldFault } from './faults';
import { formatMoney } from './money';
import { type ProblemCode, problemTypes } from './problemTypes';

type Params = Record<string, string | number | undefined>;

interface Particulars {
  params?: Params;
  errors?: FieldFault[];
  /** With `updated_elsewhere`: the card as it is after the edit. */
  record?: unknown;
}

/** RFC 9457, with a stable `code` and the values that the app words it from. */
export interface ProblemDocument extends Particulars {
  type: string;
  title: string;
  status: number;
  detail: string;
  code: ProblemCode;
}

/** Fills the same `{{name}}` and `{{name, money}}` blanks as the app's i18next. */
function fill(template: string, params: Params = {}): string {
  return template.replace(
    /{{(\w+)(, money)?}}/g,
    (_, name: string, isMoney?: string) =>
      isMoney ? formatMoney(Number(params[name])) : String(params[name]),
  );
}

export class Problem extends Error {
  readonly document: ProblemDocument;

  constructor(code: ProblemCode, particulars: Particulars = {}) {
    const [status, template] = problemTypes[code];
    const detail =
      particulars.errors
        ?.map(
          fault =>
            `${fault.field}: ${fill(faultMessages[fault.code], { ...fault })}`,
        )
        .join(' ') ?? fill(template, particulars.params);
    super(detail);
    this.document = {
      type: `urn:unbolt:problem:${code}`,
      title: code.replaceAll('_', ' '),
      status,
      detail,
      code,
      ...particulars,
    };
  }
}

export function refuse(code: ProblemCode, params?: Params): never {
  throw new Problem(code, { params });
}

export function refuseFields(...errors: FieldFault[]): never {
  throw new Problem('invalid_input', { errors });
}

export function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = check(schema, input);
  return result.faults ? refuseFields(...result.faults) : result.value;
}
