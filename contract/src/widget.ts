import { Email, Flag, Nullable, Numeric, Optional, Text, Uuid } from './fields';
import { MAX_ATTACHMENTS } from './files';
import { MAX_MESSAGE_LENGTH, MessageQuery } from './messages';

export const DEFAULT_WIDGET_COLOR = '#3d4743';
export const MAX_ALLOWED_ORIGINS = 50;

const LanguageTag = () => Text({ max: 35 });

export class NewVisitor {
  @Uuid() channelId!: string;
  /** An HS256 JWT from the company's own server, for a customer who is signed in there. */
  @Optional() @Text({ max: 4000 }) identityToken?: string;
}

export class NewVisitorMessage {
  /** Chosen by the sender; repeating it returns the message already stored. */
  @Uuid() clientId!: string;
  /** May be empty when there are attachments. */
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH, allowEmpty: true }) body?: string;
  @Optional() @Uuid({ list: MAX_ATTACHMENTS }) attachmentIds?: string[];
  @Optional() @Text({ max: 200 }) buttonId?: string;
  @Optional() @LanguageTag() language?: string;
}

export class VisitorMessageQuery extends MessageQuery {
  /** What `after` and `before` count in; the latest if left out. */
  @Optional() @Uuid() conversationId?: string;
}

export class VisitorReadMark {
  @Uuid() conversationId!: string;
  @Numeric() seq!: number;
}

export class VisitorDetails {
  @Nullable() @Text({ max: 120 }) name?: string | null;
  @Nullable() @Email() email?: string | null;
}

export class EmailCodeRequest {
  @Email() email!: string;
  @Optional() @LanguageTag() language?: string;
}

export class EmailCodeProof {
  @Text({ max: 20, normalize: (text) => text.normalize('NFKC').replace(/[\s-]/g, '') })
  code!: string;
}

export class NewLeftMessage {
  @Uuid() clientId!: string;
  @Nullable() @Text({ max: 120 }) name?: string | null;
  @Email() email!: string;
  @Text({ max: MAX_MESSAGE_LENGTH }) body!: string;
  @Optional() @LanguageTag() language?: string;
}

/** Brings `Shop.Example.com/cart` to `https://shop.example.com`, as browsers send it. */
export function normalizeOrigin(typed: string): string {
  const withScheme = typed.includes('://') ? typed : `https://${typed}`;
  return withScheme
    .toLowerCase()
    .replace(/^(\w+:\/\/[^/?#]+).*$/, '$1')
    .replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');
}

function normalizeColor(typed: string): string {
  const digits = typed.toLowerCase().replace(/^#/, '');
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export class AppChannelSettings {
  /** Signs identity tokens. */
  @Nullable()
  @Text({
    max: 200,
    format: { pattern: /^.{32,}$/, code: 'secretLength', message: 'Use at least 32 characters' },
  })
  identitySecret?: string | null;
  /** Refuse visitors who bring no identity token. */
  @Optional() @Flag() signedInOnly?: boolean;
}

export class WebChannelSettings extends AppChannelSettings {
  @Optional()
  @Text({
    max: 7,
    normalize: normalizeColor,
    format: { pattern: /^#[0-9a-f]{6}$/, code: 'color', message: 'Enter a colour like #3d4743' },
  })
  color?: string;
  @Nullable() @Text({ max: 500 }) greeting?: string | null;
  @Optional() @Flag() contactForm?: boolean;
  /** Sites that may embed the widget; any site if there are none. `*.` covers subdomains. */
  @Optional()
  @Text({
    max: 200,
    list: MAX_ALLOWED_ORIGINS,
    normalize: normalizeOrigin,
    format: {
      pattern: /^https?:\/\/(\*\.)?[a-z0-9]([a-z0-9.-]*[a-z0-9])?(:\d{1,5})?$/,
      code: 'origin',
      message: 'Enter a site like https://shop.example.com',
    },
  })
  allowedOrigins?: string[];
}
