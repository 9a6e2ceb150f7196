import { Text } from '@contact-center/contract/fields';

export const MB = 1024 * 1024;

/** An id that goes into the provider's URLs. */
export const NumericId = () =>
  Text({ max: 40, format: { pattern: /^\d+$/, code: 'digits', message: 'Use digits only' } });

/** A key or token, which goes into headers and URLs. */
export const Credential = () =>
  Text({
    max: 2000,
    format: {
      pattern: /^[\x21-\x7e]+$/,
      code: 'credential',
      message: 'Paste the value alone, without spaces',
    },
  });
