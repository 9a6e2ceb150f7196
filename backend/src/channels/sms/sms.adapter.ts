import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Subject } from 'rxjs';
import { readPhone, spellingsOf } from '../../customers/phone-numbers';
import { organizations } from '../../organization/organization.tables';
import { Database, only } from '../../platform/database/database';
import { describeError } from '../../platform/errors';
import { Events } from '../../platform/events/events';
import { AddressGuard } from '../../platform/outbound/address-guard';
import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import type { Connection, ConnectionListener } from '../adapter/adapter';
import type { Capabilities } from '../adapter/capabilities';
import { about, type ChannelEvent } from '../adapter/events';
import { ChannelLinks } from '../channel-links';
import { ChannelRegistry } from '../channel-registry';
import { guardedHosts } from '../guarded-host';
import { CarrierLink } from './carrier-link';
import type { SmsReceipt } from './smpp/deliveries';
import { SmppLink } from './smpp/smpp-link';
import { SmppSession } from './smpp/smpp-session';
import type { InboundText } from './smpp/text-assembler';
import { SmsReceiptArrived } from './sms-channel.events';
import type { SmsSettings } from './sms-settings';
import { smsSetup } from './sms-setup';

function messageEvent({ id, from, text }: InboundText, country: string): ChannelEvent {
  // Short codes and names stay as they are.
  const [sender = from] = spellingsOf(readPhone(from, country) ?? (from || 'unknown'));
  return {
    ...about(sender, text),
    kind: 'message',
    providerId: id,
    profile: sender.startsWith('+') ? { phone: sender } : { name: sender },
    extras: text.trim() ? {} : { unsupported: 'empty SMS' },
  };
}

function statusEvent({ recipient, messageId, failure }: SmsReceipt): ChannelEvent {
  return {
    ...about(recipient),
    kind: 'status',
    targetId: messageId,
    state: failure ? 'failed' : 'delivered',
    error: failure && describeDelivery('unreachable', failure),
  };
}

@Injectable()
export class SmsAdapter implements ChannelAdapter<SmsSettings>, OnModuleInit {
  readonly type = 'sms';
  readonly setup = smsSetup;
  readonly capabilities: Capabilities = {
    // Ten UCS-2 segments; phones join longer texts unreliably.
    text: { limit: 670, unit: 'utf16' },
    files: [],
    receipts: ['delivered'],
    botOffByDefault: true,
    writeFirstTo: 'phone',
  };
  /** Each link that this process binds. */
  readonly opened = new Subject<CarrierLink>();
  private readonly logger = new Logger(SmsAdapter.name);

  constructor(
    private readonly registry: ChannelRegistry,
    private readonly links: ChannelLinks,
    private readonly database: Database,
    private readonly guard: AddressGuard,
    private readonly events: Events,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  idsOf(phone: string): string[] {
    return spellingsOf(phone);
  }

  async test({ channelId, settings }: ChannelContext<SmsSettings>): Promise<string> {
    // Many carriers allow one bind, and an open link is proof enough.
    if (this.links.connectionOf(channelId)) return settings.sender;
    const session = new SmppSession(await this.dial(settings), {
      delivered: (_, answer) => answer(false),
      lost: () => undefined,
    });
    await session.bind(settings);
    await session.close();
    return settings.sender;
  }

  async connect(
    context: ChannelContext<SmsSettings>,
    listener: ConnectionListener,
  ): Promise<Connection> {
    const { channelId, orgId, settings } = context;
    const { country } = only(
      await this.database.db.select().from(organizations).where(eq(organizations.id, orgId)),
    );
    const link = new SmppLink(await this.dial(settings), context, {
      text: (text) => listener.receive([messageEvent(text, country)]),
      receipt: async (receipt) => {
        await carrier.settled();
        const { taken } = await this.database.transaction((tx) =>
          this.events.emit(tx, new SmsReceiptArrived(channelId, receipt)),
        );
        if (!taken) await listener.receive([statusEvent(receipt)]);
      },
      lost: (error) => listener.lost(error),
      failed: (error) => this.logger.error(describeError(error)),
    });
    const carrier = new CarrierLink(channelId, Math.max(settings.perSecond, settings.window), link);
    await link.open();
    this.opened.next(carrier);
    return {
      send: async ({ to, text }) => ({ providerIds: await link.sender.send(to.id, text) }),
      close: () => carrier.close(),
    };
  }

  private async dial(settings: SmsSettings) {
    return SmppSession.dial(settings, await guardedHosts(this.guard)(settings.host));
  }
}
