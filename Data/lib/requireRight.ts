import { refuse } from './Problem';
import { type Right, type Standing, whyDenied } from './rights';

export function requireRight(standing: Standing, right: Right): void {
  const denial = whyDenied(standing, right);
  if (denial) refuse(denial);
}
