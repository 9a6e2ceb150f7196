import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** A typed number in E.164, reading a national form by `country`; undefined if it can be none. */
export function readPhone(typed: string, country: string): string | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(/\(0\)|[\s\p{Pd}\p{Cf}()./]/gu, '')
    .replace(/^00/, '+');
  if (!/^\+?\d+$/.test(text)) return undefined;
  const international = text.replace(/^\+521(?=\d{10}$)/, '+52');
  const national = parsePhoneNumberFromString(international, country as CountryCode);
  // With its country code it has no other reading, so the slow test of validity is not needed.
  if (text.startsWith('+') && national?.isPossible()) return national.number;
  if (national?.isValid()) return national.number;
  // Spreadsheets drop the plus.
  const bare = parsePhoneNumberFromString(`+${international}`);
  if (bare?.isValid()) return bare.number;
  return national?.isPossible() ? national.number : undefined;
}

/** The spellings under which one phone may be stored: Mexico's extra 1, and Brazil's ninth digit. */
export function spellingsOf(phone: string): string[] {
  const mexican = /^\+521?(\d{10})$/.exec(phone);
  if (mexican) return [`+52${mexican[1]}`, `+521${mexican[1]}`];
  const brazilian = /^(\+55\d\d)9?([6-9]\d{7})$/.exec(phone);
  return brazilian
    ? [`${brazilian[1]}9${brazilian[2]}`, `${brazilian[1]}${brazilian[2]}`]
    : [phone];
}
