import type { ChannelType } from '@contact-center/contract/channel-types';
import type { MessageExtras } from '@contact-center/contract/messages';
import type { Contact } from '../customers/identities.service';
import type { StoredFile } from '../platform/files/files.service';

/** All that this module knows of a channel. */
export interface ChannelFacts {
  id: string;
  orgId: string;
  type: ChannelType;
  departmentId: string | null;
  botEnabled: boolean;
}

export interface MessageContent {
  body: string;
  attachments?: StoredFile[];
  extras?: MessageExtras;
  clientId?: string;
  /** Unique within the channel; a second message with the same one is a copy. */
  providerId?: string;
}

/** A customer's message, from any channel. */
export interface Inbound extends MessageContent {
  channel: ChannelFacts;
  contact: Contact;
  language?: string;
  simulated?: boolean;
}
