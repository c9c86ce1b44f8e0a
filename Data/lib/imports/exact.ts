/**
 * A cell such as `exact:["A,1","B"]` is taken letter for letter. An export uses
 * it for the rare value that an import would otherwise split, tidy or refuse.
 */
const MARK = 'exact:';

export const asExact = (value: string | string[]) =>
  MARK + JSON.stringify(value).replaceAll('\ufffd', '\\ufffd');

/** Nothing for any other cell. */
export function exactValue(text: string): unknown {
  if (!text.startsWith(`${MARK}"`) && !text.startsWith(`${MARK}["`)) {
    return undefined;
  }
  try {
    return JSON.parse(text.slice(MARK.length));
  } catch {
    return undefined;
  }
}
