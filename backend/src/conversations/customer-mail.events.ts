/** How tickets and the web chat write to customers by e-mail, without knowing the e-mail channel. */

export interface MailThread {
  kind: 'ticket' | 'conversation';
  id: string;
}

export interface CustomerMail {
  orgId: string;
  thread: MailThread;
  /** A UUID. Asking again with the same one sends nothing more, unless it failed or is in doubt. */
  ref: string;
  to: string;
  cc?: string[];
  subject: string;
  text: string;
  fileIds?: string[];
  /** Written by no person. It is marked so, and capped per recipient. */
  automatic: boolean;
  /** Otherwise the thread's own e-mail channel, the organisation's first, or the server's mail. */
  channelId?: string;
}

/** Emit this to have a mail sent, with retries. An answer to it returns to its thread. */
export class MailRequested {
  constructor(readonly mail: CustomerMail) {}
}

/** How a requested mail fared. A bounce turns `sent` into `failed` later. */
export class MailDelivery {
  constructor(
    readonly orgId: string,
    readonly thread: MailThread,
    readonly ref: string,
    readonly state: 'sent' | 'failed' | 'unknown',
    readonly error: string | null,
  ) {}
}

export interface TicketMail {
  orgId: string;
  channelId: string;
  departmentId: string | null;
  /** The sender's record. */
  customerId: string;
  from: { address: string; name: string };
  cc: string[];
  /** May be empty, and so may `text`. */
  subject: string;
  text: string;
  quotedText: string;
  fileIds: string[];
  /** Sent by a machine or to a list: nothing acknowledges it, and it reopens nothing. */
  automatic: boolean;
  /** The ticket whose mail it answers, in which the sender took part; null asks for a new one. */
  ticketId: string | null;
}

/** A mail that belongs on a ticket. Copies and bounces never come this far. */
export class MailForTicket {
  /** The ticket that took it, after merges and follow-ups; later answers go there. */
  filedTicketId?: string;

  constructor(readonly mail: TicketMail) {}

  filedUnder(ticketId: string): void {
    this.filedTicketId = ticketId;
  }
}
