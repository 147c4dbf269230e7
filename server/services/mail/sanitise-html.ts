import xss from 'xss';
import type * as Xss from 'xss';
import { leadsOutside } from '../../../src/utils/outside-link';

// Node finds only some of this CommonJS module's exports by name.
const { FilterXSS, escapeAttrValue, friendlyAttrValue, safeAttrValue } = xss as unknown as typeof Xss;

const COMMON = ['style', 'dir', 'lang', 'title', 'align'];
const BOX = [...COMMON, 'width', 'height', 'valign', 'bgcolor', 'border'];
const PLAIN_TAGS = `abbr address article aside b bdi bdo big blockquote br caption center cite code dd del div dl dt em
  figcaption figure footer h1 h2 h3 h4 h5 h6 header hr i ins kbd li main mark nav p pre q s section small span strike
  strong sub sup tt u ul wbr`;
const TABLE_TAGS = 'table thead tbody tfoot tr td th col colgroup';

const allow = (tags: string, attributes: string[]): Record<string, string[]> =>
  Object.fromEntries(tags.split(/\s+/).map((tag) => [tag, attributes]));

const ALLOWED = {
  ...allow(PLAIN_TAGS, COMMON),
  ...allow(TABLE_TAGS, [...BOX, 'colspan', 'rowspan', 'span', 'cellpadding', 'cellspacing', 'role']),
  a: [...COMMON, 'href'],
  img: [...BOX, 'src', 'alt'],
  font: [...COMMON, 'color', 'face', 'size'],
  ol: [...COMMON, 'start', 'type'],
};
/** What stands between these is not for reading. Other unknown tags go, and leave their text. */
const DROPPED_WHOLE = ['script', 'style', 'title', 'xml', 'template', 'textarea', 'select', 'svg', 'iframe'];
const CSS_PROPERTY =
  /^(background|border|color|direction|display|float|clear|font|height|letter-spacing|line-height|list-style|margin|(max|min)-(width|height)|opacity|overflow|padding|table-layout|text|vertical-align|visibility|white-space|width|word)(-[a-z-]+)?$/;
/** Any function but these could fetch something, and a backslash could spell one. */
const UNSAFE_CSS_VALUE = /\\|(?<!\b(?:rgba?|hsla?|calc|linear-gradient))\(/i;
/** The app makes the frame as tall as its content, which must not then grow with the frame. */
const VIEWPORT_UNIT = /\d[sld]?(v[hb]|vmin|vmax|cq[a-z]+)\b/i;
const EMBEDDED_IMAGE = /^data:image\/(png|jpe?g|gif|webp);base64,[\w+/= ]*$/i;

export interface SafeHtml {
  html: string;
  hasRemoteImages: boolean;
}

/** Every `&` is escaped, so that the browser reads exactly the value that was checked. */
function attribute(name: string, value: string): string {
  return `${name}="${escapeAttrValue(value.replace(/&(amp;)?/g, '&amp;'))}"`;
}

/** A background loses its picture and keeps its colour, for which the sender chose the text's. */
function safeDeclaration(name: string, written: string): string | undefined {
  const value = name === 'background' ? written.replace(/url\([^()]*\)/gi, '').trim() : written;
  const isSafe = CSS_PROPERTY.test(name) && !UNSAFE_CSS_VALUE.test(value) && !VIEWPORT_UNIT.test(value);
  return isSafe && value !== '' ? `${name}:${value}` : undefined;
}

/** The page's own colours go on a table around it, since the app supplies the `<body>`. */
function withPageAsTable(source: string): string {
  const page = /<body(\s[^<>]{0,2000})>/i.exec(source);
  if (!page?.[1] || !/bgcolor|background/i.test(page[1])) return source;
  const opening = `<table width="100%" cellpadding="8" role="presentation"><tr><td${page[1]}>`;
  return `${source.replace(page[0], () => opening)}</td></tr></table>`;
}

/** In place of the library's `stripIgnoreTagBody`, which prints "[removed]" for a nested or empty element. */
function unreadParts(): { note: Xss.OnTagHandler; cutFrom(html: string): string } {
  // Where each stretch that is kept begins and ends, in the filtered HTML.
  const kept: { start: number; end?: number }[] = [];
  let start = 0;
  let open: { tag: string; at: number } | undefined;
  return {
    note(tag, html, { isClosing, position = 0 }) {
      if (isClosing && open?.tag === tag) {
        kept.push({ start, end: open.at });
        [start, open] = [position, undefined];
      } else if (!isClosing && DROPPED_WHOLE.includes(tag) && !html.endsWith('/>')) {
        open ??= { tag, at: position };
      }
      return '';
    },
    cutFrom: (html) => [...kept, { start }].map((part) => html.slice(part.start, part.end)).join(''),
  };
}

/** `inlineImage` gives the data URL for a `cid:` reference, if there is one to show. */
export function sanitiseHtml(
  source: string,
  inlineImage: (contentId: string) => string | undefined,
): SafeHtml {
  let hasRemoteImages = false;

  function imageSource(url: string): string {
    if (/^(https?:)?\/\//i.test(url)) {
      const secure = url.replace(/^(https?:)?/i, 'https:');
      if (!leadsOutside(secure)) return '';
      hasRemoteImages = true;
      return attribute('data-remote-src', secure);
    }
    const data = /^cid:/i.test(url) ? inlineImage(url.slice(4)) : EMBEDDED_IMAGE.exec(url)?.[0];
    return data ? attribute('src', data) : '';
  }

  function linkTarget(url: string): string {
    if (!/^(https?:\/\/|mailto:|tel:)/i.test(url) || !leadsOutside(url)) return '';
    return `${attribute('href', url)} target="_blank" rel="noopener noreferrer"`;
  }

  const unread = unreadParts();
  const options: Xss.IFilterXSSOptions = {
    allowList: ALLOWED,
    onIgnoreTag: unread.note,
    css: {
      whiteList: {},
      onIgnoreAttr: safeDeclaration,
    },
    onTagAttr(_tag, name, value, isAllowed) {
      if (isAllowed && name === 'src') return imageSource(friendlyAttrValue(value));
      if (isAllowed && name === 'href') return linkTarget(friendlyAttrValue(value));
      return undefined;
    },
    // The browser would decode a named entity such as `&lpar;` after the style has been checked.
    safeAttrValue: (tag, name, value, cssFilter) =>
      safeAttrValue(tag, name, name === 'style' ? value.replace(/&(?!quot;|#)/g, '') : value, cssFilter),
  };
  // The library would take the `<` of "a < b" for a tag, and drop the text up to the next `>`.
  const filtered = new FilterXSS(options).process(withPageAsTable(source).replace(/<(?![a-z/!?])/gi, '&lt;'));
  const html = unread.cutFrom(filtered).trim();
  return { html, hasRemoteImages };
}
