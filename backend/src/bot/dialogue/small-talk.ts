import type { CustomerLanguage } from '@contact-center/contract/languages';
import { pattern } from '../engine/patterns';
import { clausesOf } from '../engine/words';
import {
  COURTESY,
  SMALL_TALK_KINDS,
  SMALL_TALK_PHRASES,
  type SmallTalk,
} from './small-talk-phrases';

const LONGEST_SMALL_TALK = 120;

const PHRASES = Object.entries(SMALL_TALK_PHRASES).flatMap(([language, phrases]) =>
  SMALL_TALK_KINDS.map((kind) => ({
    kind,
    language: language as CustomerLanguage,
    unspaced: language === 'zh' || language === 'ja',
    opens: pattern(`^(${phrases[kind]})`),
    is: pattern(`^(${phrases[kind]})$`),
  })),
);

const COURTEOUS_WORDS = new Set(['', ...COURTESY.words.split(/\s+/)]);
const CUES = (['thanks', 'greeting'] as const).map((kind) => ({
  kind,
  cue: pattern(COURTESY[kind], 'g'),
}));

function longestOpening(text: string) {
  const possible = PHRASES.filter(({ opens }) => opens.test(text));
  for (let length = text.length; length > 0 && possible.length > 0; length--) {
    const atWordEnd = length === text.length || text[length] === ' ';
    const opening = text.slice(0, length);
    const phrase = possible.find(({ is, unspaced }) => (atWordEnd || unspaced) && is.test(opening));
    if (phrase) return { ...phrase, length };
  }
  return undefined;
}

function courtesyOf(text: string) {
  const found = CUES.find(({ cue }) => text.search(cue) >= 0);
  const rest = CUES.reduce((left, { cue }) => left.replace(cue, ''), text);
  return found && rest.split(' ').every((word) => COURTEOUS_WORDS.has(word))
    ? { kind: found.kind }
    : undefined;
}

/** What a message is, if all of it is small talk. A message without words counts as "okay". */
export function smallTalkOf(
  text: string,
): { kind: SmallTalk; language?: CustomerLanguage } | undefined {
  const whole = clausesOf(text).join(' ');
  if (whole.length > LONGEST_SMALL_TALK) return undefined;
  const found = [];
  for (let rest = whole; rest;) {
    const phrase = longestOpening(rest);
    if (!phrase) return courtesyOf(whole);
    found.push(phrase);
    rest = rest.slice(phrase.length).trimStart();
  }
  const [decisive] = found.sort(
    (a, b) => SMALL_TALK_KINDS.indexOf(a.kind) - SMALL_TALK_KINDS.indexOf(b.kind),
  );
  return {
    kind: decisive?.kind ?? (text.includes('👎') ? 'unhelpful' : 'okay'),
    // "Hi", "no" and "OK" are said in every language.
    language: decisive?.language === 'en' ? undefined : decisive?.language,
  };
}
