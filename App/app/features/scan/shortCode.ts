const MAX_SHOWN = 32;

/** A code as it is quoted in a message. */
export const shortCode = (code: string) =>
  code.length > MAX_SHOWN ? `${code.slice(0, MAX_SHOWN)}…` : code;
