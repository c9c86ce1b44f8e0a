/** Something that the operator must set or start. It is shown without a stack trace. */
export class SetupError extends Error {}

export function exitOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
