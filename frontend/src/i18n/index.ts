import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import moment from 'moment';
import 'moment/locale/zh-cn';
import { createContext, createElement, use, type PropsWithChildren } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';

export const LANGUAGES = { en: 'English', zh: '简体中文' } as const;
export type Language = keyof typeof LANGUAGES;

i18next.on('languageChanged', (language) => {
  moment.locale(language === 'zh' ? 'zh-cn' : 'en');
  if (typeof document !== 'undefined') document.documentElement.lang = language;
});
void i18next.use(initReactI18next).init({
  lng: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false, skipOnVariables: true },
});

type Params = Record<string, string | number | null | undefined>;
type Key<Name> = Name extends `${infer Stem}_${'one' | 'other'}` ? Stem : Name;
export type Translate<Texts> = (key: Key<keyof Texts & string>, params?: Params) => string;

/** The type of a feature's Chinese texts: the same keys as its English ones. */
export type Translated<Texts> = Record<keyof Texts, string>;

/** i18next looks a text up anew each time, which adds up in the rows of a list. */
function remembering<Texts>(translate: Translate<Texts>): Translate<Texts> {
  const plainTexts = new Map<string, string>();
  return (key, params) => {
    if (params) return translate(key, params);
    const text = plainTexts.get(key) ?? translate(key);
    plainTexts.set(key, text);
    return text;
  };
}

/** Registers a feature's texts. Gives its hook, and `t` for code outside components. */
export function defineTexts<Texts extends Record<string, string>>(
  feature: string,
  en: Texts,
  zh: Translated<Texts>,
) {
  i18next.addResourceBundle('en', feature, en).addResourceBundle('zh', feature, zh);
  const inLanguage = {
    en: remembering(i18next.getFixedT('en', feature) as Translate<Texts>),
    zh: remembering(i18next.getFixedT('zh', feature) as Translate<Texts>),
  };
  return {
    useT: () => inLanguage[useLanguage()],
    t: i18next.getFixedT(null, feature) as Translate<Texts>,
  };
}

/** Chinese for the server's and the forms' refusals, by code. English is the message as sent. */
export function translateRefusals(zh: Record<string, string>): void {
  i18next.addResourceBundle('zh', 'refusals', zh);
}

export function refusalText({
  code,
  message,
  params,
}: {
  code: string;
  message: string;
  params?: Params;
}) {
  return i18next.exists(code, { ns: 'refusals' })
    ? i18next.t(code, { ns: 'refusals', replace: params })
    : message;
}

const LanguageContext = createContext<Language>('en');

/** The app's one `useTranslation`, which is too dear to call in every row of a list. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const value = useTranslation().i18n.language as Language;
  return createElement(LanguageContext, { value }, children);
}

export const useLanguage = (): Language => use(LanguageContext);
