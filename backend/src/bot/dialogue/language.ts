import { type CustomerLanguage, customerLanguageOf } from '@contact-center/contract/languages';
import { functionWordsFor } from '../engine/function-words';
import { wordsOf } from '../engine/words';
import { smallTalkOf } from './small-talk';

const SCRIPTS: [RegExp, CustomerLanguage][] = [
  [/[\p{sc=Hiragana}\p{sc=Katakana}]/u, 'ja'],
  [/\p{sc=Hangul}/u, 'ko'],
  [/\p{sc=Han}/u, 'zh'],
  [/\p{sc=Arabic}/u, 'ar'],
  [/[¿¡]/, 'es'],
];

/** The language to reply in: the one expected so far, unless the text clearly is another. */
export function replyLanguage(text: string, expected?: CustomerLanguage): CustomerLanguage {
  const byScript = SCRIPTS.find(([script]) => script.test(text))?.[1];
  if (byScript) return byScript === 'zh' && expected === 'ja' ? 'ja' : byScript;
  const { language, lead } = functionWordsFor(wordsOf(text));
  const clear = lead >= (expected ? 2 : 1) ? customerLanguageOf(language) : undefined;
  return smallTalkOf(text)?.language ?? clear ?? expected ?? 'en';
}
