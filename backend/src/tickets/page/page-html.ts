import type { Attachment } from '@contact-center/contract/files';
import type { CustomerLanguage } from '@contact-center/contract/languages';
import { isSettled, MAX_TICKET_TEXT, type TicketStatus } from '@contact-center/contract/tickets';
import escapeHtml from 'escape-html';
import { randomUUID } from 'node:crypto';
import { pageText, type PageText } from './page-text';

/** All that the page is given, so that it cannot show anything internal. */
export interface CustomerView {
  company: string;
  timeZone: string;
  number: number;
  title: string;
  status: TicketStatus;
  canRate: boolean;
  rating: number | null;
  messages: { own: boolean; author: string | null; text: string; at: Date; files: Attachment[] }[];
}

class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | false | Markup | Markup[];

function render(part: Part = false): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (part instanceof Markup) return part.text;
  return part === false ? '' : escapeHtml(String(part));
}

/** Escapes every value that is not itself markup. */
const markup = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(strings.map((text, index) => text + render(parts[index])).join(''));

const STYLE = markup`
  *{box-sizing:border-box}
  body{margin:0;background:#F7F8F7;color:#1F2623;font:16px/1.5 Inter,system-ui,sans-serif}
  main{max-width:680px;margin:auto;padding:24px 16px;display:grid;gap:16px;overflow-wrap:anywhere}
  h1{font-size:24px;line-height:1.25;margin:4px 0 12px} p{margin:0} a{color:inherit}
  small{color:#626C67;font-size:13px}
  .status{background:#E8EBE9;border-radius:8px;padding:4px 10px;font-size:14px;font-weight:500}
  article,form{background:#fff;border:1px solid #E3E6E4;border-radius:12px;padding:16px;display:grid;gap:8px}
  article p{white-space:pre-wrap} .own{background:#F1F5F4;margin-inline-start:15%}
  label,legend{font-weight:500} fieldset{border:0;margin:0;padding:0} legend{margin-bottom:8px}
  textarea{font:inherit;width:100%;padding:12px;border:1px solid #8A938F;border-radius:8px}
  button{font:inherit;font-weight:500;min-width:48px;min-height:44px;padding:0 16px;border:0;border-radius:8px;background:#1F2623;color:#fff;cursor:pointer;justify-self:end}
  button[aria-pressed=false]{background:#EEF0EF;color:inherit} button:active{opacity:.8}
  input{font:inherit;font-size:14px;width:100%}
  ::file-selector-button{font:inherit;font-weight:500;min-height:44px;padding:0 16px;margin-inline-end:12px;border:0;border-radius:8px;background:#EEF0EF;color:inherit;cursor:pointer}
  [role=alert]{color:#B4453C}`;

function document(language: CustomerLanguage, title: string, body: Markup): string {
  return markup`<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex"><title>${title}</title><style>${STYLE}</style>
<main>${body}</main></html>`.text;
}

export function goneHtml(language: CustomerLanguage): string {
  const { gone } = pageText(language);
  return document(language, gone, markup`<h1>${gone}</h1>`);
}

function ratingForm({ rating }: CustomerView, words: PageText): Markup {
  const scores = [1, 2, 3, 4, 5].map(
    (score) =>
      markup`<button name="rating" value="${score}" aria-pressed="${String(score === rating)}">${score}</button> `,
  );
  return markup`<form method="post" action="#end"><fieldset><legend>${words.rate}</legend>${scores}</fieldset>
${rating !== null && markup`<small>${words.thanks}</small>`}</form>`;
}

/** A reply that was not taken, shown again so that it is not lost. */
interface RefusedReply {
  text: string;
  reason: 'empty' | 'badFiles';
}

export function pageHtml(
  view: CustomerView,
  language: CustomerLanguage,
  refused?: RefusedReply,
): string {
  const words = pageText(language);
  const time = new Intl.DateTimeFormat(language, {
    ...{ year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
    timeZone: view.timeZone,
    timeZoneName: 'short',
  });
  const messages = view.messages.map(
    ({ own, author, text, at, files }) => markup`<article class="${own && 'own'}">
<small>${own ? words.you : (author ?? view.company)} · ${time.format(at)}</small><p dir="auto">${text}</p>
${files.map(({ url, name }) => markup`<a href="${url}">${name}</a>`)}</article>`,
  );
  return document(
    language,
    `#${view.number} ${view.title}`,
    markup`<header><small>${view.company} · #${view.number}</small><h1 dir="auto">${view.title}</h1>
<span class="status">${words[view.status]}</span></header>${messages}
${view.canRate && isSettled(view.status) && ratingForm(view, words)}
<form id="end" method="post" action="#end" enctype="multipart/form-data"><input type="hidden" name="clientId" value="${randomUUID()}">
<label for="text">${words.reply}</label>
<textarea id="text" name="text" dir="auto" rows="5" maxlength="${MAX_TICKET_TEXT}" required>${refused?.text ?? ''}</textarea>
<label for="files">${words.attach}</label><input id="files" name="files" type="file" multiple>
${refused !== undefined && markup`<p role="alert">${words[refused.reason]}</p>`}
${view.status === 'closed' && markup`<small>${words.followUp}</small>`}
<button>${words.send}</button></form>`,
  );
}
