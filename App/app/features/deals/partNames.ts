const NAMED = 2;

/** "Door ×2, Mirror +3": what a deal or a document is about, for a list. */
export function partNames(lines: readonly { name: string }[]): string {
  const all = lines.map(line => line.name);
  const named = [...new Set(all)].slice(0, NAMED);
  const text = named
    .map(name => {
      const count = all.filter(each => each === name).length;
      return count > 1 ? `${name} ×${count}` : name;
    })
    .join(', ');
  const others = all.filter(name => !named.includes(name)).length;
  return others > 0 ? `${text} +${others}` : text;
}
