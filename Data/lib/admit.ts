import { api, type MemberRouteName, type ParsedInput } from './api';
import { parseOrRefuse, refuse } from './Problem';
import { hiddenFields, type Standing, whyDenied } from './rights';

/** Checks a member's right to a route and to each field sent, and parses the input. */
export function admit<Name extends MemberRouteName>(
  standing: Standing,
  name: Name,
  input: object,
): ParsedInput<Name> {
  const denial = whyDenied(standing, api[name].access);
  if (denial) refuse(denial);
  if (hiddenFields(standing).some(field => field in input)) refuse('forbidden');
  return parseOrRefuse<unknown>(api[name].input, input) as ParsedInput<Name>;
}
