const ADDRESS = /^(?:(https?):\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/i;

/** The server's origin from what was typed or pasted. Without a scheme it is https. */
export function serverOrigin(typed: string): string | undefined {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.trim()) ?? [];
  return host && !host.endsWith(':')
    ? `${scheme}://${host}`.toLowerCase()
    : undefined;
}
