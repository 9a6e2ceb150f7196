import { NewSavedTicketFilter, TicketQuery } from '@contact-center/contract/ticket-views';
import { BulkTicketChanges, SimilarTicketsQuery } from '@contact-center/contract/tickets';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { wholeList } from '../../platform/database/paging';
import { TicketDesk } from '../ticket-desk';
import { SavedFilters } from './saved-filters';
import { SimilarTicketFinder } from './similar-tickets';
import { TicketQueries } from './ticket-queries';

@Controller()
export class TicketQueueController {
  constructor(
    private readonly queries: TicketQueries,
    private readonly filters: SavedFilters,
    private readonly similar: SimilarTicketFinder,
    private readonly desk: TicketDesk,
  ) {}

  @Get('tickets')
  list(@CurrentActor() actor: Actor, @Query() query: TicketQuery) {
    return this.queries.list(actor, query);
  }

  @Get('tickets/counts')
  counts(@CurrentActor() actor: Actor) {
    return this.filters.counts(actor);
  }

  @Get('tickets/similar')
  findSimilar(@CurrentActor() actor: Actor, @Query() query: SimilarTicketsQuery) {
    return this.similar.find(actor, query);
  }

  @Post('tickets/bulk')
  @HttpCode(200)
  async changeMany(@CurrentActor() actor: Actor, @Body() changes: BulkTicketChanges) {
    return { results: await this.desk.changeMany(actor, changes) };
  }

  @Get('ticket-filters')
  async listFilters(@CurrentActor() actor: Actor) {
    return wholeList(await this.filters.list(actor));
  }

  @Post('ticket-filters')
  saveFilter(@CurrentActor() actor: Actor, @Body() input: NewSavedTicketFilter) {
    return this.filters.create(actor, input);
  }

  @Delete('ticket-filters/:id')
  @HttpCode(204)
  removeFilter(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.filters.remove(actor, id);
  }
}
