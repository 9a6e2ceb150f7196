import type { DetailKind } from '@contact-center/contract/bot';
import { functionWordsFor } from '../engine/function-words';
import { wordsOf } from '../engine/words';

const INTRODUCTION =
  /^(?:(?:hi|hello|sure|yes|ok)[,.! ]+)?(?:my name is|my name's|name:|i am|i['’]m|it['’]s|it is|this is|me llamo|mi nombre es|soy|meu nome é|me chamo|je m['’]appelle|je suis|ich heiße|mein name ist|ich bin|nama saya|اسمي)\s+|^(?:我叫|我是|我的名字是)/i;
const NAME = /^[\p{L}\p{M}][\p{L}\p{M}.'’·-]*( [\p{L}\p{M}.'’·-]+){0,4}$/u;

/** "Where is my order" has the shape of a name; "Maria de la Cruz" and "Will Do" are names. */
function isSentence(text: string): boolean {
  const words = wordsOf(text);
  const { language, words: functionWords } = functionWordsFor(words);
  const found = words.filter((word) => functionWords.has(word)).length;
  return found >= 3 || (language === 'en' && found >= 2 && words.length > 2);
}

const READERS: Record<DetailKind, (text: string) => string | undefined> = {
  name: (text) => {
    const name = text.replace(INTRODUCTION, '').replace(/(です|입니다)?[.!。]{0,9}$/, '');
    return name.length <= 80 && NAME.test(name) && !isSentence(name) ? name : undefined;
  },
  email: (text) =>
    /[\w.+'-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63}){0,5}\.[a-z]{2,24}/i
      .exec(text)?.[0]
      .toLowerCase(),
  phone: (text) => {
    const number = /\+?\(?\d[\d ().-]{5,22}\d/.exec(text)?.[0].replace(/[ ().-]/g, '');
    return number && /^\+?\d{7,15}$/.test(number) ? number : undefined;
  },
  orderNumber: (text) =>
    text.match(/[a-z\d][a-z\d_/-]{2,39}/gi)?.find((word) => /\d.*\d/.test(word)),
};

/** Finds the detail in a reply such as "sure, it's ana@example.com". */
export const readDetail = (kind: DetailKind, text: string) =>
  READERS[kind](text.slice(0, 500).normalize('NFKC').replace(/\s+/g, ' ').trim());
