import { CUSTOMER_LANGUAGES } from '@contact-center/contract/languages';
import { en } from './en';

const slots = (wording) =>
  Object.entries<string>(wording).map(([line, text]) => [line, text.split('{}').length]);

it.each(CUSTOMER_LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every line, each with its value',
  (language) => {
    expect(slots(require(`../../static/wording/${language}.json`))).toEqual(slots(en));
  },
);
