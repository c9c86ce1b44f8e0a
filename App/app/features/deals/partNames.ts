const NAMED = 2;

/** "Door, Mirror +3": what a deal or a document is about, for a list. */
export function partNames(lines: readonly { name: string }[]): string {
  const names = lines
    .slice(0, NAMED)
    .map(line => line.name)
    .join(', ');
  return lines.length > NAMED ? `${names} +${lines.length - NAMED}` : names;
}
