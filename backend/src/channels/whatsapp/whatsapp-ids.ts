import { spellingsOf } from '../../customers/phone-numbers';

/** As opposed to a business-scoped user id, such as `US.1349`. */
export const isPhoneId = (id: string) => /^\d+$/.test(id);

/** WhatsApp still drops the ninth digit of Brazil's mobile numbers, and keeps Mexico's old 1. */
export const phoneOf = (id: string) => spellingsOf(`+${id}`)[0];

/** The id itself, then the other ways in which the same number is written. */
export function spellings(id: string): string[] {
  return [...new Set([id, ...spellingsOf(`+${id}`).map((phone) => phone.slice(1))])];
}
