import { expect, test } from 'vitest';
import { view } from './parser.worker';

/** Each character is one byte. */
const open = async (text, cutShort = false) => {
  const { heading, content } = await view({
    source: Buffer.from(text.replace(/\n/g, '\r\n'), 'latin1'),
    cutShort,
  });
  return { ...heading, ...content };
};
const utf8 = (text) => Buffer.from(text).toString('latin1');
const multipart = (type, boundary, ...parts) =>
  `Content-Type: multipart/${type}; boundary=${boundary}\n\n${parts.map((part) => `--${boundary}\n${part}\n`).join('')}--${boundary}--\n`;
const image = (id, data = 'AAAA') =>
  `Content-Type: image/png\nContent-ID: <${id}>\nContent-Transfer-Encoding: base64\n\n${data}`;

test.each([
  ['Shift_JIS', '\x82\xcb\x82\xb1', 'ねこ'],
  ['ks_c_5601-1987', '\xb0\xa1', '가'],
  ['windows-1251', '\xe4\xe0', 'да'],
  ['iso-2022-jp', '\x1b$B$M$3\x1b(B', 'ねこ'],
  ['Windows-1252', '5 \x80 \x96 \x93\xe4\x94', '5 € – “ä”'],
  ['no-such-charset', 'plain', 'plain'],
])('reads an 8-bit body in %s', async (charset, bytes, text) => {
  expect((await open(`Content-Type: text/plain; charset="${charset}"\n\n${bytes}`)).body).toBe(text);
});

test('reads encoded words, raw UTF-8, groups and a date before 1970, after an mbox line', async () => {
  const message = await open(
    `From zoe@x.example Mon Jan  1 00:00:00 2001\nFrom: =?iso-8859-1?Q?Zo=EB?= <${utf8('zoë@x.example')}>\nTo: Club:a@x.example,B <b@x.example>;, a@x.example\nCc: Nobody:;\nSubject: =?windows-1251?B?5OA=?= ${utf8('🎈')}\nDate: 1 Mar 1965 22:00:00 -0330\n\nhi`,
  );
  expect(message).toMatchObject({
    from: 'Zoë <zoë@x.example>',
    to: ['a@x.example', 'b@x.example'],
    cc: [],
    subject: 'да 🎈',
    date: '1965-03-02T01:30:00.000Z',
  });
});

test("keeps Outlook's punctuation in a subject, a name and HTML", async () => {
  expect(
    await open(
      'From: =?Windows-1252?Q?O=92Neil?= <o@x.example>\nSubject: =?iso-8859-1?Q?5_=80?=\nContent-Type: text/html; charset=Windows-1252\n\n<p>\x84gut\x93</p>',
    ),
  ).toMatchObject({ from: 'O’Neil <o@x.example>', subject: '5 €', html: '<p>„gut“</p>', body: '„gut“' });
});

test.each([
  ['<title/><p>text</p><style>p {}</style>', '<p>text</p>'],
  ['a<svg><title>logo</title><style>g {}</style><text>x</text></svg>b</xml>', 'ab'],
  ['<p>1 < 2 and 3 > 2</p>', '<p>1 &lt; 2 and 3 &gt; 2</p>'],
])('neither adds nor loses words in %s', async (source, html) => {
  expect((await open(`Content-Type: text/html\n\n${source}`)).html).toBe(html);
});

test("shows an inline image declared as bytes, and names a bounce's parts as text", async () => {
  const { attachments } = await open(
    multipart(
      'related',
      'b',
      'Content-Type: text/html\n\n<img src="cid:logo">',
      image('logo').replace('image/png', 'application/octet-stream; name=Logo.JPG'),
      'Content-Type: message/delivery-status\n\nAction: failed',
    ),
  );
  expect(attachments).toMatchObject([{ type: 'image/jpeg', inline: true }, { name: 'attachment-2.txt' }]);
});

test('a message of HTML alone also has text', async () => {
  expect(
    await open('Content-Type: text/html\n\n<html><title>no</title><h1>Fish &amp; chips</h1></html>'),
  ).toMatchObject({
    body: 'Fish & chips',
    html: '<h1>Fish &amp; chips</h1>',
  });
});

test('shows a nameless inline image, and keeps an attached message as a file', async () => {
  const related = multipart(
    'related',
    'in',
    'Content-Type: text/html\n\n<img src="cid:a%40b">',
    image('a@b'),
  );
  const message = await open(
    multipart('mixed', 'out', related, 'Content-Type: message/rfc822\n\nSubject: Inner\n\nsecret'),
  );
  expect(message).toMatchObject({
    from: '',
    subject: '',
    date: undefined,
    body: '',
    html: '<img src="data:image/png;base64,AAAA">',
  });
  expect(message.attachments).toMatchObject([
    { name: 'attachment-1.png', size: 3, inline: true },
    { name: 'attachment-2.eml', inline: false },
  ]);
});

test('a file name is no path and cannot hide its ending', async () => {
  const file = `Content-Type: application/pdf\nContent-Disposition: attachment; filename="${utf8('../../a\u202efdp.exe')}"\n\nx`;
  expect((await open(multipart('mixed', 'b', file))).attachments[0].name).toBe('_.._afdp.exe');
});

test('one image used thousands of times does not multiply', async () => {
  const html = `Content-Type: text/html\n\n${'<img src="cid:a">'.repeat(5000)}`;
  expect(
    (await open(multipart('related', 'b', html, image('a', 'AAAA'.repeat(100_000))))).html.length,
  ).toBeLessThan(8e6);
});

test('a message nested past reason still opens, marked as partial', async () => {
  let nested = '\ndeep';
  for (let level = 0; level < 100; level++) nested = multipart('mixed', `b${level}x`, nested);
  expect(await open(`Subject: Deep\n${nested}`)).toMatchObject({ subject: 'Deep', partial: true });
});

test('HTML that would never finish gives way to the plain text', async () => {
  const html = `Content-Type: text/html\n\n<p a${' '.repeat(1_900_000)}b>`;
  expect(await open(multipart('alternative', 'b', '\nplain', html))).toMatchObject({
    body: 'plain',
    html: undefined,
    partial: true,
  });
});

test('a message that was cut short offers no broken files', async () => {
  expect(await open(multipart('mixed', 'b', '\ntext', image('a')), true)).toMatchObject({
    body: 'text',
    attachments: [],
    partial: true,
  });
});
