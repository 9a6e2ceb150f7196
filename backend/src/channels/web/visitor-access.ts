import type { VisitorToken } from '@contact-center/contract/visitor-chat';
import type { NewVisitor, WebChannelSettings } from '@contact-center/contract/widget';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { Contact } from '../../customers/identities.service';
import { Clock, DAY } from '../../platform/clock';
import { Settings } from '../../platform/config/settings';
import { forbidden, found, unauthorized } from '../../platform/errors';
import { Secrets } from '../../platform/secrets';
import { ChannelDirectory } from '../channel-directory';
import type { ChannelRow } from '../channels.tables';
import { readIdentityToken } from './identity-token';
import { isAllowedOrigin } from './origins';
import { isVisitorChannel } from './web.adapters';

const SIGNED_IN_LIFE = DAY;

export interface Visitor {
  channel: ChannelRow;
  contact: Contact;
  signedIn: boolean;
}

interface Claims {
  channelId: string;
  contact: Contact;
  /** For a signed-in customer: when the token ends, and which identity secret vouched for it. */
  signed?: { until: number; secretMark: string };
}

/** What the team calls a visitor who has given no name. */
export const standInName = (id: string) => `Visitor ${id.slice(0, 4).toUpperCase()}`;

const signInRequired = () => forbidden('sign_in_required', 'This chat is for signed-in customers');

/** A visitor is a signed token, so nothing is stored until they write. */
@Injectable()
export class VisitorAccess {
  constructor(
    private readonly directory: ChannelDirectory,
    private readonly secrets: Secrets,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  async admit(input: NewVisitor, headers: IncomingHttpHeaders): Promise<VisitorToken> {
    const channel = await this.openChannel(input.channelId, headers);
    const claims = input.identityToken
      ? this.signedInClaims(channel, input.identityToken)
      : this.anonymousClaims(channel);
    return { token: this.secrets.issue('visitor', claims) };
  }

  async authenticate(token: string | undefined, headers: IncomingHttpHeaders): Promise<Visitor> {
    const claims = this.secrets.read<Claims>('visitor', token ?? '');
    if (!claims) throw unauthorized('unknown_visitor', 'Start the chat again');
    const { contact, signed } = claims;
    const channel = await this.openChannel(claims.channelId, headers);
    if (!signed && this.settingsOf(channel).signedInOnly) throw signInRequired();
    const hasEnded =
      signed && (signed.until < +this.clock.now() || signed.secretMark !== this.markOf(channel));
    if (hasEnded) throw unauthorized('identity_expired', 'Send a fresh identity token');
    return { channel, contact, signedIn: Boolean(signed) };
  }

  /** Allowed origins bind only browsers, which alone say where they are. */
  async openChannel(id: string, { origin, host }: IncomingHttpHeaders): Promise<ChannelRow> {
    const row = await this.directory.find(id);
    const channel = found(row?.enabled && isVisitorChannel(row.type) ? row : undefined, 'Chat');
    const isForeign =
      origin &&
      origin.split('//')[1] !== host &&
      origin !== new URL(this.settings.publicUrl).origin;
    if (isForeign && !isAllowedOrigin(origin, this.settingsOf(channel).allowedOrigins ?? [])) {
      throw forbidden('origin_not_allowed', `Add ${origin} to the channel's allowed sites`);
    }
    return channel;
  }

  settingsOf(channel: ChannelRow): WebChannelSettings {
    return this.directory.settingsOf<WebChannelSettings>(channel);
  }

  private anonymousClaims(channel: ChannelRow): Claims {
    if (this.settingsOf(channel).signedInOnly) throw signInRequired();
    const externalId = randomUUID();
    return { channelId: channel.id, contact: { externalId, name: standInName(externalId) } };
  }

  private signedInClaims(channel: ChannelRow, identityToken: string): Claims {
    const secret = this.settingsOf(channel).identitySecret ?? '';
    const { sub, name, email, phone } = readIdentityToken(identityToken, secret, this.clock.now());
    return {
      channelId: channel.id,
      contact: {
        externalId: `user:${sub}`,
        name: name ?? email ?? `Customer ${sub}`,
        email: email ?? undefined,
        phone: phone ?? undefined,
      },
      signed: { until: +this.clock.in(SIGNED_IN_LIFE), secretMark: this.markOf(channel) },
    };
  }

  private markOf(channel: ChannelRow): string {
    return this.secrets
      .sign('identity', this.settingsOf(channel).identitySecret ?? '')
      .slice(0, 12);
  }
}
