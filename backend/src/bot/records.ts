import { DETAIL_KINDS } from '@contact-center/contract/bot';
import { NewLead } from '@contact-center/contract/leads';
import { Injectable } from '@nestjs/common';
import type { ConversationRow } from '../conversations/conversations.tables';
import { LeadsService } from '../leads/leads.service';
import type { Tx } from '../platform/database/database';
import { Refusal } from '../platform/errors';
import { checkInput } from '../platform/http/input.pipe';
import { TicketsService } from '../tickets/tickets.service';
import type { RecordRequest } from './dialogue/turn';

const LABELS = { name: 'Name', email: 'E-mail', phone: 'Phone', orderNumber: 'Order' };
const LEAD_SOURCE = 'Chat';

/** Makes tickets and leads of what the bot collected. Tickets tells the customer the number. */
@Injectable()
export class Records {
  constructor(
    private readonly tickets: TicketsService,
    private readonly leads: LeadsService,
  ) {}

  /** False if the details were refused, as a number that exists in no country is. */
  async create(
    tx: Tx,
    conversation: ConversationRow,
    request: RecordRequest,
    departmentId?: string,
  ): Promise<boolean> {
    const { id: conversationId, orgId, customerName } = conversation;
    const { action, title, question, details } = request;
    try {
      if (action.type === 'lead') {
        const lead = checkInput(NewLead, { name: customerName, ...details, source: LEAD_SOURCE });
        await this.leads.create(tx, orgId, lead);
      } else {
        const facts = DETAIL_KINDS.filter((kind) => details[kind]).map(
          (kind) => `${LABELS[kind]}: ${details[kind]}`,
        );
        const description = [question, ...facts].join('\n');
        const ticket = { title, description, conversationId, departmentId, source: 'bot' } as const;
        await this.tickets.create(tx, orgId, { kind: 'bot' }, ticket);
      }
      return true;
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }
}
