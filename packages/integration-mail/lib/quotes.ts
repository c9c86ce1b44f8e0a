const MAX_LINE = 300;

const isQuoted = (line: string) => line.startsWith('>');

/** "On Friday, Anna <…> wrote:", and the same from Yandex and Mail.ru. */
const ATTRIBUTION =
  /(wrote|пишет|писала?|писал\(а\)|schrieb.*|@\S+[>\]])\s?:$/i;
const ATTRIBUTION_START = /^On .*\d|\d{4}.*\d:\d\d/;

/** Outlook marks no quoted line. It starts with a rule or with the old mail's headers. */
const RULE = /^-{2,} ?(Original Message|Исходное сообщение) ?-{2,}$/i;
const FROM = /^(From|От): /;
const SENT = /^(Sent|Отправлено): /;

function startOfQuote(lines: string[]): number {
  const isLike = (pattern: RegExp, index: number) =>
    pattern.test(lines[index]?.slice(0, MAX_LINE).trim() ?? '');
  const isBlank = (index: number) => lines[index]?.trim() === '';

  const header = lines.findIndex(
    (_, index) =>
      isLike(RULE, index) || (isLike(FROM, index) && isLike(SENT, index + 1)),
  );
  if (header >= 0) return isLike(/^_{5,}$/, header - 1) ? header - 1 : header;

  // Only a quote that ends the mail goes, so answers between quoted lines stay in place.
  const lastOwn = lines.findLastIndex(
    (line, index) => !isQuoted(line) && !isBlank(index),
  );
  if (!lines.slice(lastOwn + 1).some(isQuoted)) return lines.length;
  if (!isLike(ATTRIBUTION, lastOwn)) return lastOwn + 1;
  const isWrapped =
    !isLike(ATTRIBUTION_START, lastOwn) &&
    isLike(ATTRIBUTION_START, lastOwn - 1);
  return isWrapped ? lastOwn - 1 : lastOwn;
}

/** Parts what a mail says from the earlier mails that it repeats. */
export function splitQuote(whole: string) {
  const lines = whole.split(/\r?\n/);
  const start = startOfQuote(lines);
  const text = lines.slice(0, start).join('\n').trim();
  return text
    ? { text, earlierText: lines.slice(start).join('\n').trim() }
    : { text: whole.trim(), earlierText: '' };
}
