import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';

const FACTS = /https?:\/\/[^\s)]{0,2000}[^\s).,]|[\w.+-]{1,64}@[\w.-]{0,253}\w|\d{3,}/g;
const LOOP = /(.{2,60}?)\1{5,}/su;

/** Refuses a model's text that loops, is garbled, or has a number, address or link of its own. */
export function isSound(text: string, material: string): boolean {
  const withoutSeparators = (from: string) => from.replace(/(?<=\d)[,. ](?=\d{3})/g, '');
  const given = withoutSeparators(material);
  return (
    text.length <= MAX_MESSAGE_LENGTH &&
    /\p{L}/u.test(text) &&
    !/\uFFFD|<\||[^\P{Cc}\s]/u.test(text) &&
    !LOOP.test(text) &&
    (withoutSeparators(text).match(FACTS) ?? []).every((fact) => given.includes(fact))
  );
}
