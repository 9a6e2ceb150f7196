export interface TextLimit {
  limit: number;
  unit: 'utf16' | 'utf8';
}

export interface FileRule {
  /** Matched against the content type. */
  types: RegExp;
  maxBytes: number;
}

export interface ReplyWindow {
  /** Counted from the customer's last message. */
  hours: number;
  /** A longer time that only people's replies get. */
  agentHours?: number;
  /** How many parts may be sent for each message of the customer. */
  sends?: number;
}

/** What a channel can carry. Everything outside an adapter's folder goes by this alone. */
export interface Capabilities {
  /** Longer text is split into several parts. */
  text: TextLimit;
  /** A file that meets no rule is sent as a link. */
  files: FileRule[];
  /** Files travel in one part with the text, as in an e-mail; otherwise each is its own part. */
  filesWithText?: boolean;
  /** Without this, or past its limits, buttons become numbered lines of text. */
  buttons?: { count: number; labelLength: number; textLimit?: number };
  window?: ReplyWindow;
  /** The customer gets one answer for each message, which can hold this many parts. */
  partsPerAnswer?: number;
  receipts: readonly ('delivered' | 'read')[];
  /** The provider drops a repeated `OutboundPart.id`, so a send that timed out is tried again. */
  idempotent?: boolean;
  /** Replies are paced to the provider's limit for one account. */
  sendsPerSecond?: number;
  /** The bot starts switched off. */
  botOffByDefault?: boolean;
  /** Which of a customer's details lets an agent write first. */
  writeFirstTo?: 'phone' | 'email';
}
