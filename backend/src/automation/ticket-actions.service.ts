import type { Action } from '@contact-center/contract/automation';
import { renderSavedReply } from '@contact-center/contract/saved-replies';
import type { TicketChanges } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { OrganizationsService } from '../organization/organizations.service';
import type { Db, Tx } from '../platform/database/database';
import type { TicketActor } from '../tickets/tickets.events';
import { TicketsService } from '../tickets/tickets.service';
import type { TicketRow } from '../tickets/tickets.tables';
import { changesOf } from './rules/changes';

/** The actions that macros and rules share: changing a ticket and writing on it. */
@Injectable()
export class TicketActions {
  constructor(
    private readonly tickets: TicketsService,
    private readonly organizations: OrganizationsService,
  ) {}

  /** Fields change first, so that a refusal comes before any text is sent. Closing comes last. */
  async perform(tx: Tx, ticket: TicketRow, by: TicketActor, actions: Action[], clientId?: string) {
    const person = by.kind === 'employee' ? by : undefined;
    const change = async (changes: TicketChanges) => {
      if (Object.values(changes).some((value) => value !== undefined)) {
        await this.tickets.change(tx, ticket, by, changes);
      }
    };
    const changes = changesOf(actions, person?.id);
    const closes = changes.status === 'closed';
    await change(closes ? { ...changes, status: undefined } : changes);

    const texts = actions.filter(({ type }) => type === 'reply' || type === 'note');
    for (const [index, { type, value = '' }] of texts.entries()) {
      await this.tickets.comment(tx, ticket, by, {
        text: await this.fill(tx, value, ticket, person?.name),
        public: type === 'reply',
        clientId: index === 0 ? clientId : undefined,
      });
    }
    if (closes) await change({ status: 'closed' });
  }

  /** Each variable is filled in on its own, so that braces in a title or a name stay text. */
  async fill(db: Db, text: string, ticket: TicketRow, agentName = ticket.assigneeName) {
    if (!text.includes('{')) return text;
    const { name: organizationName } = await this.organizations.get(db, ticket.orgId);
    const context = {
      customerName: ticket.customerName,
      agentName: agentName ?? '',
      organizationName,
    };
    return text
      .split(/(\{(?:number|title)\})/)
      .map((part) => {
        if (part === '{number}') return ticket.number;
        return part === '{title}' ? ticket.title : renderSavedReply(part, context);
      })
      .join('');
  }
}
