import type { Readable } from 'node:stream';
import type {
  ChannelTypeGuide,
  MessageTemplate,
  SettingGuide,
} from '@contact-center/contract/channel-setup';
import type { ChatChannelType } from '@contact-center/contract/channel-types';
import type { InputClass } from '@contact-center/contract/field-schema';
import type { RequestInit, Response } from 'undici';
import type { Capabilities } from './capabilities';
import type { ChannelEvent, Profile } from './events';
import type { OutboundPart, SendResult } from './outbound';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

/** What an adapter remembers for one channel, such as tokens or a mailbox position. Encrypted. */
export interface ChannelMemory {
  read<Value>(key: string): Promise<Value | undefined>;
  /** Runs `change` in one server process at a time, and stores its result before returning it. */
  update<Value>(
    key: string,
    change: (current: Value | undefined) => Value | Promise<Value>,
  ): Promise<Value>;
}

export interface ChannelContext<Settings = object> {
  channelId: string;
  orgId: string;
  /** With the secrets decrypted. */
  settings: Settings;
  memory: ChannelMemory;
  webhookUrl: string;
  /** The operator's value for one of the adapter's `endpoints`. */
  endpoint(name: string): string;
  /** For the adapter's endpoints. */
  fetch: Fetch;
  /** For addresses that users or payloads supply. */
  guardedFetch: Fetch;
  now(): Date;
}

/** The admin's form is drawn from this. */
export interface ChannelSetup<Settings extends object> extends Pick<
  ChannelTypeGuide,
  'summary' | 'before' | 'after'
> {
  /** A DTO made of the contract's field decorators. */
  input: InputClass<Settings>;
  /** The form's fields, in order. A setting left out here is set through the API only. */
  fields: { [Name in keyof Settings]?: SettingGuide };
  /** Secrets that the server fills with a random value. One with a label is shown once, to copy. */
  generated?: { [Name in keyof Settings]?: Partial<Pick<SettingGuide, 'label' | 'secret'>> };
}

export interface WebhookRequest {
  query: URLSearchParams;
  /** By lower-case name. */
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

export interface WebhookReply {
  contentType: string;
  body: string;
}

/** Hands over the customer's unsent replies, waiting that long for one, and marks them sent. */
export type TakeReplies = (limit: { parts: number; waitMs: number }) => Promise<OutboundPart[]>;

export interface Webhook<Settings> {
  /** Answers the provider's GET, or gives null to refuse it. */
  handshake?(query: URLSearchParams, settings: Settings): WebhookReply | null;
  /** Gives the body to parse, decrypted if need be, or null if the request is forged. */
  verify(request: WebhookRequest, settings: Settings): Buffer | null;
  /** The `accountId` that this channel's events carry. */
  accountId?(settings: Settings): string;
  /** The answer once the events are stored; an empty 200 by default. */
  acknowledge?(
    events: ChannelEvent[],
    context: ChannelContext<Settings>,
    takeReplies: TakeReplies,
  ): WebhookReply | Promise<WebhookReply>;
}

export interface ConnectionListener {
  /** Resolves once the events are stored; acknowledge them to the provider only then. */
  receive(events: ChannelEvent[]): Promise<void>;
  /** The link is lost. It is closed, and opened again after a back-off. */
  lost(error: unknown): void;
}

export interface Connection {
  close(): Promise<void>;
  /** If present, replies go through here, in the process that holds the link. */
  send?(part: OutboundPart): Promise<SendResult>;
}

export interface FetchedMedia {
  content: Readable;
  contentType?: string;
  name?: string;
}

/** One chat channel. Its methods fail with a `ChannelError`. */
export interface ChannelAdapter<Settings extends object = object> {
  type: ChatChannelType;
  capabilities: Capabilities;
  setup: ChannelSetup<Settings>;
  /** The provider's base URLs, by the name of the operator's setting that overrides each. */
  endpoints?: Record<string, string>;
  webhook?: Webhook<Settings>;
  /** Reads a webhook body or an e-mail, with no I/O. One odd item never sinks the others. */
  parse?(
    body: Buffer,
    headers?: WebhookRequest['headers'],
  ): ChannelEvent[] | Promise<ChannelEvent[]>;
  /** Left out where customers read from this server, so that stored means sent. */
  send?(part: OutboundPart, context: ChannelContext<Settings>): Promise<SendResult>;
  fetchMedia?(ref: string, context: ChannelContext<Settings>): Promise<FetchedMedia>;
  /** For providers whose events carry no name. */
  fetchProfile?(senderId: string, context: ChannelContext<Settings>): Promise<Profile>;
  /** The sender ids that a phone number or e-mail address may have; by default, itself. */
  idsOf?(address: string): string[];
  listTemplates?(context: ChannelContext<Settings>): Promise<MessageTemplate[]>;
  /** Proves the credentials, and gives the account's name at the provider. */
  test?(context: ChannelContext<Settings>): Promise<string>;
  /** Subscribes to events and renews tokens. Runs after each save, and daily. */
  maintain?(context: ChannelContext<Settings>): Promise<void>;
  /** Opens a long-lived link, which one server process holds at a time. */
  connect?(context: ChannelContext<Settings>, listener: ConnectionListener): Promise<Connection>;
}
