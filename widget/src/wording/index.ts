import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';
import { sendJson } from '../client/http';
import { en, type Wording } from './en';

export interface Locale {
  language: CustomerLanguage;
  /** The visitor's own tag for that language, such as `en-GB`, for dates and times. */
  tag: string;
  direction: 'ltr' | 'rtl';
  t: (line: keyof Wording, value?: string | number) => string;
}

/** The first of these tags that the widget speaks. Only English is bundled, and is the fallback. */
export async function loadLocale(server: string, wanted: (string | undefined)[]): Promise<Locale> {
  const language = wanted.map(customerLanguageOf).find(Boolean) ?? 'en';
  const url = `${server}/chat/wording/${language}.json`;
  const wording =
    language === 'en' ? en : await sendJson<Wording>({ method: 'GET', url }).catch(() => en);
  const ownTag = navigator.languages.find((tag) => customerLanguageOf(tag) === language);
  return {
    language,
    // Linux browsers can report `en-US@posix`, which Intl refuses.
    tag: ownTag?.split('@')[0] ?? language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    t: (line, value = '') => wording[line].replace('{}', () => String(value)),
  };
}
