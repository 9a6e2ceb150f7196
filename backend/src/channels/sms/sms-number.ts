import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';

/** Spaces, dashes and brackets, and the direction marks that phones put around a copied number. */
const PUNCTUATION = /[\s\p{Pd}\p{Cf}()./]/gu;

function parse(text: string, country: string) {
  // Mexican mobiles once took a 1 after the country code, and are still written so.
  const digits = text.replace(/^00/, '+').replace(/^\+521(?=\d{10}$)/, '+52');
  return /^\+?\d+$/.test(digits)
    ? parsePhoneNumberFromString(digits, country as CountryCode)
    : undefined;
}

/** A typed number in E.164, reading a national form by the organisation's country. */
export function typedNumber(typed: string, country: string): string | undefined {
  const number = parse(typed.normalize('NFKC').replace(PUNCTUATION, ''), country);
  return number?.isPossible() ? number.number : undefined;
}

/** A carrier may leave the plus off. Short codes and names stay as they are. */
export function senderNumber(presented: string, country: string): string {
  const readings = [parse(presented, country), parse(`+${presented}`, country)];
  return readings.find((number) => number?.isValid())?.number ?? presented;
}
