export const PROLOG = '<?xml version="1.0" encoding="UTF-8"?>\n';

const references: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

/** XML 1.0 has no way to spell the other control characters, so each becomes a space. */
export const escaped = (text: string) =>
  text.replace(/[^\t\n !#-%'-;=?-\ufffd]/g, sign => references[sign] ?? ' ');

export const tag = (name: string, text: string | null) =>
  text ? `<${name}>${escaped(text)}</${name}>` : `<${name}/>`;

export const tagIfAny = (name: string, text: string | undefined) =>
  text ? tag(name, text) : '';
