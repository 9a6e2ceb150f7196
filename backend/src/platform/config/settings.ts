import type { InputClass } from '@contact-center/contract/field-schema';
import { Numeric, OneOf, Optional, Text, WebAddress } from '@contact-center/contract/fields';
import { validateInput } from '@contact-center/contract/validate';
import type { Provider } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../errors';

export type Environment = Record<string, string | undefined>;

export const runsAsRoot = () => process.getuid?.() === 0;

// Root's home is closed to the unprivileged user that PostgreSQL runs as.
const defaultDataDir = () =>
  runsAsRoot() ? '/var/lib/contact-center' : join(homedir(), '.local/share/contact-center');

const matching = (pattern: RegExp, message: string) =>
  Text({ max: 2000, format: { pattern, code: 'setting', message } });

export class Settings {
  @Numeric({ max: 65535 }) PORT = 3000;
  @Text({ max: 255 }) HOST = '127.0.0.1';
  @Text({ max: 1000 }) DATA_DIR = defaultDataDir();
  @Optional() @matching(/^postgres(ql)?:\/\//, 'Must start with postgres://') DATABASE_URL?: string;
  @Numeric({ min: 2, max: 500 }) DATABASE_CONNECTIONS = 20;
  @Optional() @WebAddress() PUBLIC_URL?: string;
  @Optional() @matching(/^smtps?:\/\/./, 'Must start with smtp:// or smtps://') SMTP_URL?: string;
  @Optional() @Text({ max: 300 }) MAIL_FROM?: string;
  @Optional() @matching(/^.{32,}$/, 'Must have at least 32 characters') SECRET_KEY?: string;
  @matching(
    /^(off|false|on|true|\d+|((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]+)(, ?|$))+)$/i,
    'Must be off, a number of proxies, or their addresses',
  )
  TRUST_PROXY = 'off';
  @Numeric({ min: 0.001, fractions: true }) RATE_LIMIT_SCALE = 1;
  @Text({ max: 2000, allowEmpty: true }) ALLOWED_PRIVATE_NETWORKS = '';
  @Optional() @matching(/^\S{16,}$/, 'Must have at least 16 characters') METRICS_TOKEN?: string;
  @OneOf(['debug', 'info', 'warn', 'error', 'silent']) LOG_LEVEL = 'warn';

  /** Where people reach the server, with no trailing slash. */
  get publicUrl(): string {
    return this.PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${this.PORT}`;
  }
}

/** Reads a class of settings from the environment; an empty variable counts as unset. */
export function readSettings<Values extends object>(
  settings: InputClass<Values>,
  environment: Environment,
): Values {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { value, problems } = validateInput(settings, given);
  if (!problems) return value;
  const lines = Object.entries(problems).map(([name, { message }]) => `${name}: ${message}`);
  throw new OperatorError(`Bad setting ${lines.join('; ')}`);
}

/** Lets a module inject its own class of settings. */
export function provideSettings(settings: InputClass): Provider {
  return {
    provide: settings,
    inject: [ConfigService],
    useFactory: (config: ConfigService) =>
      readSettings(settings, config.getOrThrow<Environment>('environment')),
  };
}
