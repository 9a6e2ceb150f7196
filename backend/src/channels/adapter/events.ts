import type { MessageExtras } from '@contact-center/contract/messages';

/** A file of an inbound message: its bytes, or what the adapter's `fetchMedia` needs to get them. */
export type InboundFile = { name?: string; contentType?: string } & (
  { content: Buffer; ref?: undefined } | { ref: string; content?: undefined }
);

/** What an adapter needs to answer this customer, such as a reply token. The latest is kept. */
export type ReplyContext = Record<string, string>;

interface BaseEvent {
  /** The customer's id on this channel, also on echoes and receipts; empty if the event has none. */
  senderId: string;
  /** Our account at the provider, where one webhook serves several. */
  accountId?: string;
  text: string;
  attachments: InboundFile[];
}

export interface MessageEvent extends BaseEvent {
  /** `echo` was sent by our account; `auto_reply` by a machine, so nothing answers it. */
  kind: 'message' | 'echo' | 'auto_reply';
  /** Unique within the channel. Without one, copies cannot be told from repeats. */
  providerId?: string;
  sentAt?: Date;
  /** Further ids of the same person on this channel. */
  aliases?: string[];
  profile?: Profile;
  /** The provider id of the message that this one answers. */
  quotedId?: string;
  extras?: Pick<MessageExtras, 'buttonId' | 'location' | 'unsupported' | 'email'>;
  replyContext?: ReplyContext;
  /** Another app is in charge of the chat, so nothing here answers automatically. */
  standby?: boolean;
}

export interface Profile {
  name?: string;
  /** In E.164. */
  phone?: string;
  email?: string;
  language?: string;
}

export interface StatusEvent extends BaseEvent {
  kind: 'status' | 'bounce';
  state: 'sent' | 'delivered' | 'read' | 'failed';
  /** The provider id that `send` returned. */
  targetId?: string;
  /** The `OutboundPart.id`, where the provider hands it back; it settles a send that timed out. */
  partId?: string;
  /** Stands for everything sent to this customer until then. */
  upTo?: Date;
  /** A sentence from `describeDelivery`. */
  error?: string;
}

/** `text` is the new text of an edit, or a reaction's emoji, empty when it is taken back. */
export interface ChangeEvent extends BaseEvent {
  kind: 'edit' | 'delete' | 'reaction';
  targetId: string;
}

/** The customer known as `previousId` is now `senderId`. */
export interface IdentityEvent extends BaseEvent {
  kind: 'identity';
  previousId: string;
}

export interface NoticeEvent extends BaseEvent {
  /** `revoked`: our access was withdrawn. `other`: read, and of no use here; `text` names it. */
  kind: 'blocked' | 'unblocked' | 'revoked' | 'other';
}

export type ChannelEvent = MessageEvent | StatusEvent | ChangeEvent | IdentityEvent | NoticeEvent;

/** The members that every event has, for those with no content. */
export function about(senderId: string | undefined, text = ''): BaseEvent {
  return { senderId: senderId ?? '', text, attachments: [] };
}
