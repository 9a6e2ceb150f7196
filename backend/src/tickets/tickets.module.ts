import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { RoutingModule } from '../routing/routing.module';
import { PublicReplies } from './customer/public-replies';
import { TicketQueries } from './queue/ticket-queries';
import { TicketSetups } from './setup/ticket-setup.cache';
import { TicketEditor } from './ticket-editor';
import { TicketOpener } from './ticket-opener';
import { TicketStore } from './ticket-store';
import { TicketsService } from './tickets.service';

const shared = [TicketsService, TicketStore, TicketSetups, TicketQueries, PublicReplies];

@Module({
  imports: [ConversationsModule, RoutingModule],
  providers: [...shared, TicketEditor, TicketOpener],
  exports: shared,
})
export class TicketsModule {}
