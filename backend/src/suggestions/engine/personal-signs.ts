import { functionWordsFor } from '../../bot/engine/function-words';
import { pattern } from '../../bot/engine/patterns';
import { fold, wordsOf } from '../../bot/engine/words';

/**
 * What marks a sentence as being about a person, not a rule or an instruction: their state, other
 * people, sympathy, and reasons. Model-written, in the notation of bot/engine/patterns.ts.
 */
const SIGNS = {
  en: {
    statement:
      pattern(`<(youre|youve|you (still |also |now |just )?(are|were|have|had|havent|[a-z]+[^e]ed|said|told|feel|got|lost|suffer|live|take)|(are|were|have|did) you|
      he|she|hes|shes|him|his|her|hers|yours|(sorry|sad|glad|happy|good) (to hear|to learn|about|for|that)|hope|hoping|wish|wishing|luck|get well|congrat[a-z]*|condolences?|sympath[a-z]*|
      because|due to|since|given|during|despite|considering|in (view|light) of|as (an?|someone)|(i|we) (see|understand|know|noted|noticed)|(records?|files?|notes?) (show|say)s?)>`),
    possession: pattern(`(?<![a-z])your ([^.,;:!?]{0,60})`, 'g'),
  },
  zh: {
    statement:
      pattern(`[您你](?![好的]|可|能|需|只需|请|請|是否|想)|(?<!其)[他她]|祝|希望|恭喜|节哀|節哀|保重|康复|康復|听到|聽到|听说|聽說|得知|遗憾|遺憾|难过|難過|
      因|由于|由於|鉴于|鑑於|考虑到|考慮到|既然|期间|期間|了解到|记录显示|記錄顯示`),
    possession: pattern(`[您你]的([^。,;:!?]{0,20})`, 'g'),
  },
};

function signsFor(sentence: string, replyLanguage: string | undefined) {
  if (/[^\P{L}\p{sc=Latin}\p{sc=Han}]|\p{Extended_Pictographic}/u.test(sentence)) return undefined;
  if (/\p{sc=Han}/u.test(sentence)) return SIGNS.zh;
  const { language = replyLanguage } = functionWordsFor(wordsOf(sentence));
  return language === 'en' ? SIGNS.en : undefined;
}

/** True also for a sentence in a language with no signs here, as nothing can clear it. */
export function soundsPersonal(
  sentence: string,
  replyLanguage: string | undefined,
  isShown: (word: string) => boolean,
): boolean {
  const signs = signsFor(sentence, replyLanguage);
  const folded = fold(sentence);
  if (!signs || signs.statement.test(folded)) return true;
  return [...folded.matchAll(signs.possession)].some(
    ([, rest = '']) => !isShown(wordsOf(rest)[0] ?? ''),
  );
}
