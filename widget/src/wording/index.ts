import { customerLanguageOf, type CustomerLanguage } from '@contact-center/contract/languages';
import { ar } from './ar';
import { de } from './de';
import { en, type Wording } from './en';
import { es } from './es';
import { fr } from './fr';
import { id } from './id';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { zh } from './zh';

const WORDINGS: Record<CustomerLanguage, Wording> = { en, zh, ja, ko, es, pt, fr, de, id, ar };

export interface Locale {
  language: CustomerLanguage;
  /** The visitor's own tag for that language, such as `en-GB`, for dates and times. */
  tag: string;
  direction: 'ltr' | 'rtl';
  t: (line: keyof Wording, value?: string | number) => string;
}

/** The first of these language tags that the widget speaks, or English. */
export function chooseLocale(wanted: readonly (string | undefined)[]): Locale {
  const language = wanted.map(customerLanguageOf).find(Boolean) ?? 'en';
  return {
    language,
    tag:
      navigator.languages.find((tag) => customerLanguageOf(tag) === language)?.split('@')[0] ??
      language,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    t: (line, value = '') => WORDINGS[language][line].replace('{}', () => String(value)),
  };
}
