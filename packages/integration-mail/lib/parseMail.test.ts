import { expect, test } from 'vitest';

import { parseMail } from './parseMail';
import { splitQuote } from './quotes';

const FROM = 'From: Oleg Pak <Oleg@Example.com>';

const sourceOf = lines => Buffer.from(lines.join('\r\n'), 'latin1');
const parse = (...lines) =>
  parseMail({ source: sourceOf(lines), isWhole: true });

const multipart = (type, ...parts) => [
  `Content-Type: multipart/${type}; boundary=cut`,
  '',
  ...parts.flatMap(part => ['--cut', ...part]),
  '--cut--',
];

test('reads Russian encodings, the thread and whom to answer', async () => {
  expect(
    await parse(
      'From: Web form <form@example.com>',
      'Reply-To: =?koi8-r?B?78zFxw==?= <Oleg@Example.com>',
      'Subject: =?windows-1251?Q?=D4=E0=F0=E0?=',
      'Message-ID: <3@example.com>',
      'In-Reply-To: <2@example.com>',
      'References: <1@example.com>\r\n <2@example.com>',
      'Content-Type: text/plain; charset=windows-1251',
      '',
      '\xc5\xf1\xf2\xfc?',
    ),
  ).toMatchObject({
    sender: { name: 'Олег', address: 'oleg@example.com' },
    subject: 'Фара',
    text: 'Есть?',
    messageId: '<3@example.com>',
    references: ['<1@example.com>', '<2@example.com>'],
    omission: null,
  });
});

test.for([
  ['Reply-To: oleg@example.com', false],
  ['Reply-To: garage@example.com', true],
  ['Authentication-Results: mx; spf=pass; dmarc=pass', false],
  ['Authentication-Results: mx; spf=pass;\r\n dmarc=fail (p=NONE)', true],
  ['Authentication-Results: mx; spf=softfail', true],
])('with %j the sender is in doubt: %s', async ([header, isInDoubt]) => {
  expect((await parse(header, FROM, '', 'Hi')).isSenderInDoubt).toBe(isInDoubt);
});

test('HTML becomes plain text, with its quote apart', async () => {
  expect(
    await parse(
      FROM,
      'Content-Type: text/html',
      '',
      '<style>p{color:red}</style><script>steal()</script>',
      '<p onclick="steal()">I <b>take</b> it &amp; pay</p>',
      '<img src="data:image/png;base64,AAAA"><img src="cid:logo">',
      '<div>On 5 Jan, Yard &lt;yard@example.com&gt; wrote:</div>',
      '<blockquote>It is 5000</blockquote>',
    ),
  ).toMatchObject({
    text: 'I take it & pay',
    earlierText: expect.stringMatching(/^On 5 Jan.*> It is 5000$/s),
  });
});

test('HTML beside a file keeps its words', async () => {
  expect(
    await parse(
      FROM,
      ...multipart(
        'mixed',
        [
          'Content-Type: text/html; charset=windows-1251',
          '',
          '<p>\xc5\xf1\xf2\xfc?</p>',
        ],
        ['Content-Disposition: attachment; filename=list.txt', '', 'left'],
      ),
    ),
  ).toMatchObject({
    text: 'Есть?',
    files: [{ name: 'list.txt' }],
    omission: null,
  });
});

test('keeps attachments byte for byte', async () => {
  const { text, files } = await parse(
    FROM,
    ...multipart(
      'mixed',
      ['', 'See the list'],
      [
        'Content-Type: application/octet-stream',
        "Content-Disposition: attachment; filename*=utf-8''%D0%A4.bin",
        'Content-Transfer-Encoding: base64',
        '',
        'AP8B',
      ],
    ),
  );
  expect(text).toBe('See the list');
  expect(files).toEqual([{ name: 'Ф.bin', content: Buffer.from([0, 255, 1]) }]);
});

test('a mail without an id gets the same one each time', async () => {
  const idOf = async text => (await parse(FROM, '', text)).messageId;
  expect(await idOf('One')).toBe(await idOf('One'));
  expect(await idOf('One')).not.toBe(await idOf('Two'));
});

test('a subject alone is a whole mail', async () => {
  expect(await parse(FROM, 'Subject: Call me', '', '')).toMatchObject({
    text: '',
    files: [],
    omission: null,
  });
});

test.for([
  ['no headers', ['\x00\xff\xfe garbage']],
  [
    'a lost boundary',
    [FROM, 'Content-Type: multipart/mixed; boundary=a', '', 'Hello there'],
  ],
  [
    'endless parts',
    [FROM, ...multipart('mixed', ...Array(1100).fill(['', 'x']))],
  ],
  [
    'too much HTML',
    [FROM, 'Content-Type: text/html', '', '<div>'.repeat(300_000)],
  ],
])('a mail with %s comes with its source', async ([, lines]) => {
  const { omission, files, sender } = await parse(...lines);
  expect(omission).toBe('unreadable');
  expect(files.at(-1).content.equals(sourceOf(lines))).toBe(true);
  expect(sender.address).toBe(lines[0] === FROM ? 'oleg@example.com' : '');
});

test.for([
  ['failed', { messageId: '<ours@example.com>', reason: '550 No such user' }],
  ['delayed', undefined],
])('a report that a mail has %s', async ([action, bounce]) => {
  const report = await parse(
    'From: MAILER-DAEMON@example.com',
    ...multipart(
      'report; report-type=delivery-status',
      ['', 'Sorry.'],
      [
        'Content-Type: message/delivery-status',
        '',
        `Action: ${action}`,
        'Diagnostic-Code: smtp; 550 No such\r\n user',
      ],
      [
        'Content-Type: text/rfc822-headers',
        '',
        'Message-Id: <ours@example.com>',
      ],
    ),
  );
  expect(report.bounce).toEqual(bounce);
});

test.for([
  'On Tue, 5 Jan 2027 at 09:30, North Yard <\nyard@example.com> wrote:\n\n> Old\n>\n> mail',
  'вт, 5 янв. 2027 г. в 09:30, North Yard <yard@example.com>:\n> Old',
  '05.01.2027 09:30, North Yard пишет:\n> Old',
  '-----Original Message-----\nFrom: Yard\nOld',
  '________________\nОт: Yard\nОтправлено: 5 января\n\nOld',
  '> Old',
])('sets this quote apart: %j', earlierText => {
  expect(splitQuote(`I take it.\nOleg\n\n${earlierText}\n`)).toEqual({
    text: 'I take it.\nOleg',
    earlierText,
  });
});

test.for([
  '> Which side?\nLeft.\n> Colour?\nWhite.',
  '> Only a quote',
  'From: Moscow\nTo: Omsk',
])('leaves this whole: %j', text =>
  expect(splitQuote(text)).toEqual({ text, earlierText: '' }),
);
