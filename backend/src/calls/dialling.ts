import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { readPhone } from '../customers/phone-numbers';
import { invalidField } from '../platform/errors';

const countryName = new Intl.DisplayNames('en', { type: 'region' });

export const notAPhoneNumber = (typed: string) =>
  invalidField('number', 'invalid_number', `${typed} is not a phone number`);

/** The typed number in E.164, if it is in a country that may be dialled. */
export function dialledNumber(typed: string, home: string, others: string[]): string {
  const number = parsePhoneNumberFromString(readPhone(typed, home) ?? '');
  if (!number?.isValid()) throw notAPhoneNumber(typed);
  if (number.country && [home, ...others].includes(number.country)) return number.number;
  const place = number.country ? countryName.of(number.country) : `+${number.countryCallingCode}`;
  throw invalidField(
    'number',
    'country_not_allowed',
    `Calls to ${place} are off; an admin can allow them under Lines`,
  );
}
