import { type FaultCode, faultMessages } from '@unbolt/data/faults';
import { type ProblemCode, problemTypes } from '@unbolt/data/problemTypes';

export const problems = Object.fromEntries(
  Object.entries(problemTypes).map(([code, [, message]]) => [code, message]),
) as Record<ProblemCode, string>;

export const faults: Record<FaultCode, string> = faultMessages;
