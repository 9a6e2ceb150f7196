/** The languages in which the widget and the fixed lines speak to customers. */
export const CUSTOMER_LANGUAGES = [
  'en',
  'zh',
  'ja',
  'ko',
  'es',
  'pt',
  'fr',
  'de',
  'id',
  'ar',
] as const;
export type CustomerLanguage = (typeof CUSTOMER_LANGUAGES)[number];

/** The customer language that a tag such as `pt-BR` names, if it is one of ours. */
export function customerLanguageOf(tag: string | null | undefined): CustomerLanguage | undefined {
  const primary = tag?.toLowerCase().split(/[-_]/)[0];
  return CUSTOMER_LANGUAGES.find((language) => language === primary);
}
