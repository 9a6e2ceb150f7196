import { describeField } from '@contact-center/contract/field-schema';
import {
  Email,
  Flag,
  Nullable,
  Numeric,
  OneOf,
  Optional,
  Text,
  WebAddress,
} from '@contact-center/contract/fields';
import { ValidateIf } from 'class-validator';
import { HostName } from '../adapter/host-name';

const SECURITIES = ['tls', 'starttls', 'none'] as const;
type Security = (typeof SECURITIES)[number];

/** Required with this way of signing in, and checked whenever it is given. */
function NeededFor(signIn: EmailSettings['signIn']): PropertyDecorator {
  return (target, key) => {
    describeField({ optional: true })(target, key);
    const applies = (settings: EmailSettings, value: unknown) =>
      !!value || settings.signIn === signIn;
    ValidateIf(applies)(target, key);
  };
}

export class EmailSettings {
  @Email() address!: string;
  @Optional() @Text({ max: 80, allowEmpty: true }) senderName?: string;
  @Flag() opensTickets = false;

  @OneOf(['password', 'oauth']) signIn: 'password' | 'oauth' = 'password';
  /** The address, if left out. */
  @Optional() @Text({ max: 254, allowEmpty: true }) username?: string;
  @NeededFor('password') @Text({ max: 500 }) password?: string;
  @NeededFor('oauth') @WebAddress() tokenUrl?: string;
  @NeededFor('oauth') @Text({ max: 500 }) clientId?: string;
  @Nullable() @Text({ max: 500 }) clientSecret?: string | null;
  @NeededFor('oauth') @Text({ max: 8000 }) refreshToken?: string;

  @HostName() imapHost!: string;
  @Numeric({ min: 1, max: 65535 }) imapPort = 993;
  @OneOf(SECURITIES) imapSecurity: Security = 'tls';
  @Text({ max: 200 }) folder = 'INBOX';

  @HostName() smtpHost!: string;
  @Numeric({ min: 1, max: 65535 }) smtpPort = 587;
  @OneOf(SECURITIES) smtpSecurity: Security = 'starttls';
}
