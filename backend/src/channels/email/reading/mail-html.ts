import { compile } from 'html-to-text';
import sanitize from 'sanitize-html';

const MAX_DEPTH = 100;

const TAG = /<(\/?)([a-z\d]*)[^>]*>?/gi;
const HIDDEN = ['style', 'script', 'textarea', 'title'];
const ON_OWN_LINE = /^(br|p|div|tr|li|blockquote|pre|h\d)$/i;

class TooDeep extends Error {}

/** Leaves no tag that nests: only line breaks, and the bounds of what is not shown. */
const flatten = (html: string) =>
  html.replace(TAG, (_, closing: string, name: string) => {
    if (HIDDEN.includes(name.toLowerCase())) return `<${closing}${name}>`;
    return ON_OWN_LINE.test(name) && !closing ? '<br>' : /^t[dh]$/i.test(name) ? ' ' : '';
  });

/** Keeps structure and links. Styles, forms, scripts and images, which report who read them, go. */
export function safeHtml(html: string): string {
  try {
    return clean(html);
  } catch (error) {
    if (error instanceof TooDeep) return clean(flatten(html));
    throw error;
  }
}

function clean(html: string): string {
  let depth = 0;
  return sanitize(html, {
    // The parser's work for each tag grows with the number of open ones.
    onOpenTag: () => {
      if (++depth > MAX_DEPTH) throw new TooDeep();
    },
    onCloseTag: () => depth--,
    allowedAttributes: {
      a: ['href', 'rel', 'target'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
    },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    allowProtocolRelative: false,
    nonTextTags: [...HIDDEN, 'option'],
    transformTags: {
      a: sanitize.simpleTransform('a', { rel: 'noopener noreferrer', target: '_blank' }),
    },
  }).trim();
}

const asWritten = { uppercase: false };
const ownLine = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const toText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'a[href^="mailto:"]', format: 'inline' },
    { selector: 'tr', format: 'block', options: ownLine },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: asWritten })),
  ],
});

/** Takes the output of `safeHtml`, whose depth is bounded. */
export function textOfHtml(html: string): string {
  const lines = toText(html).split('\n');
  return lines
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
