export interface TicketRequest {
  orgId: string;
  /** Repeating it gives the ticket already opened. */
  clientId: string;
  customerId: string;
  departmentId: string | null;
  body: string;
  /** Where answers go. It was merely typed, so it identifies nobody. */
  replyTo: string;
  language?: string | null;
}

/** A visitor left a message out of hours. The ticket system opens a ticket and acknowledges it. */
export class TicketRequested {
  ticketNumber?: number;

  constructor(readonly request: TicketRequest) {}
}
