import { api, type MemberRouteName, type ParsedInput } from './api';
import { parseOrRefuse, refuse } from './Problem';
import { requireRight } from './requireRight';
import { hiddenFields, type Standing } from './rights';

/** Checks a member's right to a route and to each field sent, and parses the input. */
export function admit<Name extends MemberRouteName>(
  standing: Standing,
  name: Name,
  input: object,
): ParsedInput<Name> {
  requireRight(standing, api[name].access);
  if (hiddenFields(standing).some(field => field in input)) refuse('forbidden');
  return parseOrRefuse<unknown>(api[name].input, input) as ParsedInput<Name>;
}
