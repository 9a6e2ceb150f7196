import {
  NewTicketComment,
  TicketEventQuery,
  TicketViewing,
} from '@contact-center/contract/ticket-events';
import {
  NewTicket,
  NewTicketLink,
  TicketChanges,
  TicketMerge,
} from '@contact-center/contract/tickets';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { CurrentActor, Id } from '../platform/access/decorators';
import { scopeOf, type Actor } from '../platform/access/policy';
import { Realtime } from '../platform/realtime/realtime';
import { TicketDesk } from './ticket-desk';
import { TicketRelations } from './ticket-relations';
import { toTicket } from './tickets.views';

@Controller('tickets')
export class TicketsController {
  constructor(
    private readonly desk: TicketDesk,
    private readonly relations: TicketRelations,
    private readonly realtime: Realtime,
  ) {}

  @Post()
  async create(@CurrentActor() actor: Actor, @Body() input: NewTicket) {
    return toTicket(await this.desk.create(actor, input));
  }

  @Get(':id')
  async find(@CurrentActor() actor: Actor, @Id() id: string) {
    return toTicket(await this.desk.find(actor, id));
  }

  @Patch(':id')
  async change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: TicketChanges) {
    return toTicket(await this.desk.change(actor, id, changes));
  }

  @Get(':id/events')
  timeline(@CurrentActor() actor: Actor, @Id() id: string, @Query() query: TicketEventQuery) {
    return this.desk.timeline(actor, id, query);
  }

  @Post(':id/comments')
  comment(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: NewTicketComment) {
    return this.desk.comment(actor, id, input);
  }

  @Post(':id/events/:eventId/retry')
  @HttpCode(200)
  retry(@CurrentActor() actor: Actor, @Id() id: string, @Id('eventId') eventId: string) {
    return this.desk.retry(actor, id, eventId);
  }

  @Put(':id/follow')
  async follow(@CurrentActor() actor: Actor, @Id() id: string) {
    return toTicket(await this.desk.follow(actor, id, true));
  }

  @Delete(':id/follow')
  async unfollow(@CurrentActor() actor: Actor, @Id() id: string) {
    return toTicket(await this.desk.follow(actor, id, false));
  }

  @Get(':id/context')
  context(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.relations.context(actor, id);
  }

  @Post(':id/merge')
  @HttpCode(200)
  async merge(@CurrentActor() actor: Actor, @Id() id: string, @Body() { intoId }: TicketMerge) {
    return toTicket(await this.relations.merge(actor, id, intoId));
  }

  @Post(':id/links')
  @HttpCode(204)
  link(@CurrentActor() actor: Actor, @Id() id: string, @Body() { ticketId }: NewTicketLink) {
    return this.relations.setLinked(actor, id, ticketId, true);
  }

  @Delete(':id/links/:otherId')
  @HttpCode(204)
  unlink(@CurrentActor() actor: Actor, @Id() id: string, @Id('otherId') otherId: string) {
    return this.relations.setLinked(actor, id, otherId, false);
  }

  /** Only relayed: the screens that are open keep the list of viewers. */
  @Post(':id/viewing')
  @HttpCode(204)
  async viewing(@CurrentActor() actor: Actor, @Id() id: string, @Body() { state }: TicketViewing) {
    const seeing = scopeOf(await this.desk.find(actor, id));
    const viewer = { ticketId: id, employeeId: actor.id, name: actor.name, state };
    this.realtime.sendNow({ orgId: actor.orgId, seeing }, 'ticket.viewing', viewer);
  }
}
