import type { Timestamp } from './api';
import { CHANNEL_TYPES, type ChannelType } from './channel-types';
import { Email, Flag, Nested, Nullable, OneOf, Optional, Text, Uuid } from './fields';
import { MAX_MESSAGE_LENGTH } from './messages';

export interface ChannelHealth {
  lastMessageAt: Timestamp | null;
  lastError: string | null;
  lastErrorAt: Timestamp | null;
  /** Nothing goes out until an admin acts, as when a credential has died. */
  down: boolean;
}

export interface Channel {
  id: string;
  orgId: string;
  type: ChannelType;
  name: string;
  enabled: boolean;
  botEnabled: boolean;
  departmentId: string | null;
  /** It has no credentials, and carries only the simulator's conversations. */
  simulated: boolean;
  /** The type's settings, without its secrets. Empty for anyone but an admin. */
  settings: Record<string, unknown>;
  /** The names of the entered secrets that have a value. A change clears one with `null`. */
  savedSecrets: string[];
  webhookUrl: string | null;
  /** For admins. */
  health: ChannelHealth | null;
  /** The secrets that the server has just generated, by setting. They are shown this once. */
  generated?: Record<string, string>;
  createdAt: Timestamp;
}

class ChannelOptions {
  @Optional() @Flag() enabled?: boolean;
  @Optional() @Flag() botEnabled?: boolean;
  @Nullable() @Uuid() departmentId?: string | null;
}

/** The type's own settings travel beside these fields. */
export class NewChannel extends ChannelOptions {
  @OneOf(CHANNEL_TYPES) type!: ChannelType;
  @Text({ max: 80 }) name!: string;
  @Optional() @Flag() simulated?: boolean;
}

export class ChannelChanges extends ChannelOptions {
  @Optional() @Text({ max: 80 }) name?: string;
}

export type ConnectionTest = { ok: true; account: string } | { ok: false; error: string };

/** How long, and how often, the channel still lets us answer. */
export interface ReplyWindow {
  /** Null where the channel sets no time. */
  closesAt: Timestamp | null;
  sendsLeft: number | null;
  /** Why a plain reply cannot arrive now. */
  blocked: 'windowClosed' | 'sendsUsedUp' | 'unreachable' | 'channelOff' | null;
  hasTemplates: boolean;
}

export class TemplateChoice {
  @Text({ max: 512 }) name!: string;
  @Text({ max: 20 }) language!: string;
  /** Providers refuse line breaks and runs of spaces in a value. */
  @Text({ max: 1000, list: 50, normalize: (text) => text.replace(/\s+/g, ' ') })
  values: string[] = [];
}

export class TemplateMessage {
  @Uuid() clientId!: string;
  @Nested(TemplateChoice) template!: TemplateChoice;
}

/** A channel on which an agent can start a conversation with this customer. */
export interface WritableChannel extends Pick<Channel, 'id' | 'type' | 'name' | 'simulated'> {
  address: string;
  needsTemplate: boolean;
  takesSubject: boolean;
}

export class FirstMessage {
  @Uuid() customerId!: string;
  @Uuid() channelId!: string;
  @Uuid() clientId!: string;
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH }) body?: string;
  @Optional() @Nested(TemplateChoice) template?: TemplateChoice;
  @Optional() @Text({ max: 200 }) subject?: string;
  @Optional() @Email({ list: 20 }) cc?: string[];
}

declare module './messages' {
  interface MessageExtras {
    /** When the customer wrote it, if the provider passed it on much later. */
    writtenAt?: Timestamp;
  }
}
