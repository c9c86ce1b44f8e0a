export const PROLOG = '<?xml version="1.0" encoding="UTF-8"?>\n';

const references: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

const UNSAFE = /[^\t\n !#-%'-;=?-\ufffd]/;
const EACH_UNSAFE = new RegExp(UNSAFE, 'g');

/**
 * XML 1.0 has no way to spell the other control characters, so each becomes a
 * space. Most text is safe, and testing it is much cheaper than replacing nothing.
 */
export const escaped = (text: string) =>
  UNSAFE.test(text)
    ? text.replace(EACH_UNSAFE, sign => references[sign] ?? ' ')
    : text;

export const tag = (name: string, text: string | null) =>
  text ? `<${name}>${escaped(text)}</${name}>` : `<${name}/>`;

export const tagIfAny = (name: string, text: string | undefined) =>
  text ? tag(name, text) : '';

export const eachBetween = (start: string, texts: string[], end: string) =>
  texts.reduce((all, text) => all + start + text + end, '');
