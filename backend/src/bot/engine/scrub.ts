import { BLANK } from '@contact-center/contract/suggestions';
import { functionWordsFor } from './function-words';
import { fold, wordsOf } from './words';

/** A stretch of a past reply that is, or may be, about its customer. */
export interface Detail {
  text: string;
  /** `possible`: a capitalised word or a digit, which could as well be a product's. */
  kind: 'possible' | 'certain' | 'name';
}

export type Template = (string | Detail)[];

export interface Source {
  /** The customer's name, number, address and the like, as on record. */
  known: string[];
  /** All that the customer wrote in the conversation. */
  wrote: string[];
}

const STREETS =
  'street|st|road|rd|avenue|ave|lane|ln|drive|dr|boulevard|blvd|way|court|ct|place|pl|square|sq|terrace|close|crescent|gardens|highway|hwy|parkway|row|walk|hill|park';
const UNITS =
  '%|percent|(?:business |working |calendar )?(?:seconds?|minutes?|mins?|hours?|hrs?|days?|weeks?|months?|years?)\\b|[ap]\\.?m\\b|个?工作日|天|小时|分钟|个月|周|営業日|日間|시간|영업일|días?|dias?|horas?|jours?|heures?|tagen?|werktagen?|stunden|hari|jam';
const OPENERS =
  'sorry|sure|yes|no|ok|okay|great|thanks|hi|hello|hey|alright|right|well|perfect|excellent|good|awesome|however|also|first|next|then|please|again|now|otherwise|understood|done|oh|apologies|goodbye|welcome|there|all|everyone|team|sir|madam|and|so|for|how|what|i|we|you|your|the|this|that|thank|very';

/** Quantities of time, which are the company's terms rather than a customer's details. */
const TERMS = new RegExp(
  `(?<![\\d#])\\d{1,3}(?::\\d\\d)?(?: ?(?:-|–|to|至|到) ?\\d{1,3})? ?(?:${UNITS})|24/7`,
  'giu',
);

const DETAILS = [
  /[^\s@]{1,64}@[\w.-]{1,200}\w|(?<!\w)@\w{2,40}/gu,
  /https?:\/\/\S{0,500}?[\d?=#]\S{0,500}/gu,
  new RegExp(
    `\\b\\d{1,6}[a-z]?,? (?:(?!(?:is|are|was|on|its|in|to|will) )[\\p{L}'.-]{1,30} ){1,3}(?:${STREETS})\\b`,
    'giu',
  ),
  /\b(?:calle|avenida|rua|rue|jalan|jl\.) [^,.\n]{1,50}|\p{L}{2,30}(?:straße|strasse|weg|platz) \d{1,4}/giu,
  /(?:\p{sc=Han}{1,8}?[省市区县镇村路街巷弄都府県町]){2,6}[\p{sc=Han}\d-]{0,12}|\p{sc=Han}{2,6}[路街巷弄]\d{1,5}号/gu,
];
const NAMES = [
  /\p{sc=Han}{1,3}(?=先生|女士|小姐)|[\p{sc=Han}\p{sc=Katakana}]{1,6}(?<!客|皆)(?=様|さん)|\p{sc=Hangul}{2,4}(?<!고객)(?= ?(?:고객)?님)/gu,
  new RegExp(
    `(?<=\\b(?:hi|hello|hey|dear|thanks|thank you|sorry|hola|olá|bonjour|hallo|halo),? )(?!(?:${OPENERS})\\b)\\p{L}{2,30}(?=[,.!]|$)|(?<=\\b(?:mrs?|ms|miss|herr|frau|sra?|mme|bapak|ibu)\\.? )\\p{L}{2,30}`,
    'giu',
  ),
];
const NUMBERS =
  /[+#$€£¥]?[a-z_-]{0,20}\p{Nd}(?:[\p{Nd}a-z_]|[-/.,:](?=[\p{Nd}a-z])|[ ()]{1,2}(?=\p{Nd}))*/giu;
const INTRODUCED =
  /(?:name is|name's|i am|i'm|this is|me llamo|meu nome é|m'appelle|ich heiße|nama saya) (\p{L}{2,30}(?: \p{L}{2,30})?)(?=[,.!]| and |$)|(?:address is|live (?:at|in|on)|(?:ship|send|deliver)(?: it)? to) ([^.!?\n]{3,80})|(?:我叫|我是|收件人是?|地址是?|住在|寄到)[:： ]?([^，。,.!！\s]{2,40})/giu;
const NOT_A_NAME = new RegExp(`^(?:${OPENERS}|\\w+ly)$`, 'i');
const WORD = /[\p{L}\p{M}]+/gu;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

const [SAFE, POSSIBLE, CERTAIN, NAME] = [0, 1, 2, 3];
const KINDS = [undefined, 'possible', 'certain', 'name'] as const;

function personalWords({ known, wrote }: Source): Set<string> {
  const introduced = wrote.flatMap((text) =>
    [...text.slice(0, 2000).matchAll(INTRODUCED)].map((match) => match.slice(1).join('')),
  );
  const english = functionWordsFor(['the']).words;
  return new Set([
    ...known.flatMap((text) => (text.includes('@') ? [] : (fold(text).match(WORD) ?? []))),
    ...introduced
      .flatMap((text) => fold(text).match(WORD) ?? [])
      .filter((word) => !english.has(word)),
  ]);
}

/** Splits a past reply into wording, which may be reused, and its customer's details. */
export function templateOf(reply: string, source: Source): Template {
  const marks = new Uint8Array(reply.length);
  const mark = (start: number, length: number, level: number) => {
    for (let at = start; at < start + length; at++) marks[at] = Math.max(marks[at] ?? 0, level);
  };
  for (const found of reply.matchAll(NUMBERS)) {
    mark(found.index, found[0].length, found[0].length > 1 ? CERTAIN : POSSIBLE);
  }
  for (const { index, 0: term } of reply.matchAll(TERMS))
    marks.fill(SAFE, index, index + term.length);
  for (const detail of [...DETAILS, ...NAMES]) {
    const level = NAMES.includes(detail) ? NAME : CERTAIN;
    for (const found of reply.matchAll(detail)) mark(found.index, found[0].length, level);
  }

  const personal = personalWords(source);
  for (const word of personal) {
    if (!UNSPACED.test(word) || word.length < 2) continue;
    for (let at = reply.indexOf(word); at >= 0; at = reply.indexOf(word, at + 1)) {
      mark(at, word.length, NAME);
    }
  }
  const echoed = new Set(source.wrote.flatMap(wordsOf));
  const { language, words: functionWords } = functionWordsFor(wordsOf(reply));
  for (const { index, 0: word } of reply.matchAll(WORD)) {
    const folded = fold(word);
    if (personal.has(folded) && folded.length > 1) mark(index, word.length, NAME);
    if (functionWords.has(folded) || NOT_A_NAME.test(word)) continue;
    const before = reply.slice(Math.max(0, index - 4), index);
    const opensSentence = index === 0 || /[.!?:\n]["'\s]*$/.test(before);
    const capitalised =
      /^\p{Lu}./u.test(word) && (!opensSentence || reply[index + word.length] === ',');
    // The rest of an address: "12 elm street, springfield".
    const continuesDetail = before.endsWith(', ') && marks[index - 3] === CERTAIN;
    if (echoed.has(folded) && (continuesDetail || (capitalised && language !== 'de'))) {
      mark(index, word.length, CERTAIN);
    } else if (capitalised) mark(index, word.length, POSSIBLE);
  }
  return split(reply, marks);
}

function split(reply: string, marks: Uint8Array): Template {
  const template: Template = [];
  for (let start = 0, end = 1; start < reply.length; start = end++) {
    while (end < reply.length && marks[end] === marks[start]) end++;
    const text = reply.slice(start, end);
    const kind = KINDS[marks[start] ?? SAFE];
    template.push(kind ? { text, kind } : text);
  }
  return template;
}

/** The reply with a blank for each detail that `mayShow` does not clear. */
export function fill(template: Template, mayShow: (detail: Detail) => boolean = () => false) {
  return template
    .map((part) => (typeof part === 'string' ? part : mayShow(part) ? part.text : BLANK))
    .join('')
    .replace(/\[…\](?:[ ,'’-]{0,2}\[…\])+/g, BLANK);
}
