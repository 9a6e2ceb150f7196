import { Injectable, Logger } from '@nestjs/common';
import { and, lte, notInArray } from 'drizzle-orm';
import { Clock, SECOND } from '../../platform/clock';
import { Database, type Tx } from '../../platform/database/database';
import { describeError } from '../../platform/errors';
import { Events } from '../../platform/events/events';
import { Every } from '../../platform/jobs/timers';
import { TicketSetups } from '../setup/ticket-setup.cache';
import { TicketStore } from '../ticket-store';
import { SYSTEM, TicketAlerted } from '../tickets.events';
import { TicketsService } from '../tickets.service';
import { tickets } from '../tickets.tables';
import { breachesAt, closesAt, comingAlerts } from './sla-clocks';

const BATCH = 200;

/** An alert is marked as sent in the transaction that sends it, so it goes out exactly once. */
@Injectable()
export class TicketTimers {
  private readonly logger = new Logger(TicketTimers.name);

  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly tickets: TicketsService,
    private readonly setups: TicketSetups,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  @Every(10 * SECOND)
  async sweep(): Promise<void> {
    const failed: string[] = [];
    for (let isFull = true; isFull;) {
      const due = await this.database.db
        .select({ id: tickets.id })
        .from(tickets)
        .where(and(lte(tickets.timerAt, this.clock.now()), notInArray(tickets.id, failed)))
        .orderBy(tickets.timerAt)
        .limit(BATCH);
      for (const { id } of due) {
        await this.database
          .transaction((tx) => this.attend(tx, id))
          .catch((error: unknown) => {
            failed.push(id);
            this.logger.error(describeError(error));
          });
      }
      isFull = due.length === BATCH;
    }
  }

  private async attend(tx: Tx, id: string): Promise<void> {
    const ticket = await this.store.lock(tx, id);
    const now = this.clock.now();
    if (!ticket?.timerAt || ticket.timerAt > now) return;
    const alerts = comingAlerts(ticket).flatMap(({ alert, at }) => (at <= now ? [alert] : []));
    await this.store.save(
      tx,
      ticket,
      { ...breachesAt(ticket, now), sentAlerts: [...ticket.sentAlerts, ...alerts] },
      SYSTEM,
      alerts.map((alert) => ({ kind: 'alert', text: alert, details: { alert } })),
    );
    for (const alert of alerts) await this.events.emit(tx, new TicketAlerted(ticket, alert));

    const { settings } = await this.setups.of(tx, ticket.orgId);
    const closing = closesAt(ticket, settings.autoCloseDays);
    if (closing && closing <= now)
      await this.tickets.change(tx, ticket, SYSTEM, { status: 'closed' });
  }
}
