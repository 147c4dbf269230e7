import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sanitiseHtml } from './sanitise-html';

const clean = (html) =>
  sanitiseHtml(html, (id) => (id === 'logo' ? 'data:image/png;base64,AAAA' : undefined));

test.each([
  ['<script>alert(1)</script>hi', 'hi'],
  ['<p onclick="alert(1)">hi</p>', '<p>hi</p>'],
  ['<a href=" JaVa&#115;cript:alert(1)">hi</a>', '<a>hi</a>'],
  ['<a href="https://LOCALHOST/account">hi</a><img src="//localhost/a.png">', '<a>hi</a><img>'],
  ['<a href="/account" target="_top">hi</a>', '<a>hi</a>'],
  ['<form action="https://x.example"><input name="pin"><button>Go</button></form>', 'Go'],
  ['<meta http-equiv="refresh" content="0;url=https://x.example"><base href="https://x.example">hi', 'hi'],
  ['<link rel="stylesheet" href="https://x.example"><style>@import "https://x.example";</style>hi', 'hi'],
  ['<td background="https://x.example/t.png">hi</td>', '<td>hi</td>'],
  ['<img srcset="https://x.example/t.png 1x"><video poster="https://x.example"></video>', '<img>'],
  ['<img src="/v1/session"><img src="data:image/svg+xml;base64,AAAA">', '<img><img>'],
  ['<svg><image href="https://x.example"/></svg><iframe src="https://x.example"></iframe>hi', 'hi'],
])('disarms %s', (html, expected) => expect(clean(html)).toEqual({ html: expected, hasRemoteImages: false }));

test.each([
  'background:url(https://x.example)',
  'background:u\\72l(https://x.example)',
  'background:url&lpar;//x.example&rpar;',
  'background:url&#40;//x.example&#41;',
  "background:image-set('https://x.example' 1x)",
  'position:fixed',
  'height:100vh',
])('a style cannot use %s', (style) => {
  expect(clean(`<p style="color:rgb(1,2,3);${style}">hi</p>`).html).toMatch(
    /^<p style="color:rgb\(1,2,3\);[^(&]*">/,
  );
  expect(clean(`<p style="${style}">hi</p>`).html).not.toMatch(/[(\\&]|fixed|vh/);
});

test('keeps layout, links and inline images, and parks remote ones', () => {
  expect(
    clean(
      '<td bgcolor="#fff" style="font-family:&quot;A B&quot;"><a href="https://x.example/?a=1&amp;b=2">go</a><img src="cid:logo"><img src="HTTP://x.example/t.png"></td>',
    ),
  ).toEqual({
    html: '<td bgcolor="#fff" style="font-family:&quot;A B&quot;;"><a href="https://x.example/?a=1&amp;b=2" target="_blank" rel="noopener noreferrer">go</a><img src="data:image/png;base64,AAAA"><img data-remote-src="https://x.example/t.png"></td>',
    hasRemoteImages: true,
  });
});

test('keeps the background of the page, and a colour that stands beside a picture', () => {
  const { html } = clean(
    '<body bgcolor="#111" onload="x()"><p style="color:#fff;background:#06c url(https://x.example/b.png) no-repeat">hi</p></body>',
  );
  expect(html).toMatch(/<td bgcolor="#111"><p style="color:#fff; background:#06c +no-repeat;">hi<\/p><\/td>/);
});

test('no jumble of markup leaves a handler, a source or a forbidden tag', () => {
  const piece = fc.constantFrom(
    '<',
    '>',
    '</',
    '"',
    "'",
    '=',
    ' ',
    '/',
    '<img ',
    '<a ',
    'script',
    'src=',
    'onload=',
    '<!--',
    '-->',
    '<style>',
    '//x.example',
    'title=',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 16 }), (html) => {
      for (const [tag] of clean(html).html.matchAll(/<[^>]*>?/g)) {
        expect(tag).toMatch(/^<\/?(img|a)( (title|data-remote-src)(="[^"<>]*")?)*( \/)?>$/);
      }
    }),
    { seed: 7, numRuns: 3000 },
  );
});
