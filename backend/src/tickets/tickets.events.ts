/**
 * `ticket` is the locked row, one object for the whole transaction: what a handler changes through
 * TicketsService shows in it, for later handlers and in the caller's answer.
 */
import type { FieldChange, TicketAlert } from '@contact-center/contract/ticket-events';
import type { Actor } from '../platform/access/policy';
import type { TicketEventRow, TicketRow } from './tickets.tables';

export type TicketActor =
  | { kind: 'employee'; id: string; name: string; macro?: string }
  | { kind: 'rule'; id: string; name: string }
  | { kind: 'customer'; id?: string | null; name?: string | null }
  | { kind: 'bot' | 'system'; id?: undefined; name?: undefined };

export const SYSTEM: TicketActor = { kind: 'system' };

export const asEmployee = ({ id, name }: Actor, macro?: string): TicketActor => ({
  kind: 'employee',
  id,
  name,
  macro,
});

/** `automatic`: a machine's mail opened it, so nothing may answer it automatically. */
export class TicketCreated {
  constructor(
    readonly ticket: TicketRow,
    readonly actor: TicketActor,
    readonly automatic: boolean,
  ) {}
}

export class TicketChanged {
  constructor(
    readonly ticket: TicketRow,
    readonly actor: TicketActor,
    readonly changes: FieldChange[],
  ) {}
}

/** A note, a public reply or a customer's message; see `event.details.automatic` too. */
export class TicketCommented {
  constructor(
    readonly ticket: TicketRow,
    readonly actor: TicketActor,
    readonly event: TicketEventRow,
  ) {}
}

export class TicketAlerted {
  constructor(
    readonly ticket: TicketRow,
    readonly alert: TicketAlert,
  ) {}
}
