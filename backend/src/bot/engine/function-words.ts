import * as stopword from 'stopword';
import { fold } from './words';

/** Words that open a request in any topic, which the library's lists leave out. */
const ENGLISH_FILLERS =
  'please pls want need know tell help im ive id ill dont doesnt didnt cant not no does will why when its whats wheres hows us so just able possible let hi hello hey thanks thank u';
const CHINESE_FILLERS =
  '吗 呢 吧 啊 请 请问 怎么 如何 什么 可以 一下 想 帮 我的 我想 我要 你们 一个 给 给我 告诉 能 能不能 可不可以 要 需要 知道 现在 今天 一些 这个 那个 有没有 是不是 是否 我们 您 帮忙 帮我 麻烦 让 下 些 呀 哦 喂 嘿 你好 关于 任何 所有 它 从 去 上 里 怎么样 怎样 哪些 哪个 有什么 我有 你能 你可以';

/** In order of preference when a text fits several equally. */
const LISTS = {
  en: [...stopword.eng, ...ENGLISH_FILLERS.split(' ')],
  es: stopword.spa,
  pt: stopword.porBr,
  fr: stopword.fra,
  de: stopword.deu,
  id: stopword.ind,
  zh: [...stopword.zho, ...CHINESE_FILLERS.split(' ')],
  ja: stopword.jpn,
  ko: stopword.kor,
  ar: stopword.ara,
  it: stopword.ita,
  nl: stopword.nld,
  ru: stopword.rus,
  tr: stopword.tur,
  pl: stopword.pol,
  vi: stopword.vie,
  th: stopword.tha,
  hi: stopword.hin,
};

const LANGUAGES = Object.entries(LISTS).map(([language, words]) => ({
  language,
  words: new Set(words.map(fold)),
}));

/** For each word, the places in LANGUAGES of those that list it. */
const LISTED_IN = new Map<string, number[]>();
LANGUAGES.forEach(({ words }, place) => {
  for (const word of words) LISTED_IN.set(word, [...(LISTED_IN.get(word) ?? []), place]);
});

export interface FunctionWords {
  language?: string;
  words: ReadonlySet<string>;
  /** How many more of the text's words this language explains than the next best does. */
  lead: number;
}

/** One language's list at a time, since "die" and "war" are only function words in German. */
export function functionWordsFor(words: readonly string[]): FunctionWords {
  const counts = LANGUAGES.map(() => 0);
  for (const word of words) {
    for (const place of LISTED_IN.get(word) ?? []) counts[place] = (counts[place] ?? 0) + 1;
  }
  let best: Omit<FunctionWords, 'lead'> = { words: new Set() };
  let [most, next] = [0, 0];
  for (const [place, list] of LANGUAGES.entries()) {
    const found = counts[place] ?? 0;
    if (found > most) [best, most, next] = [list, found, most];
    else next = Math.max(next, found);
  }
  return { ...best, lead: most - next };
}
