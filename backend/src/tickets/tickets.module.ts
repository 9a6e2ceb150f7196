import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { RoutingModule } from '../routing/routing.module';
import { ChatLinks } from './customer/chat-links';
import { CustomerRecords } from './customer/customer-records';
import { CustomerReplies } from './customer/customer-replies';
import { PublicReplies } from './customer/public-replies';
import { CustomerPageController } from './page/customer-page.controller';
import { CustomerPage } from './page/customer-page.service';
import { SavedFilters } from './queue/saved-filters';
import { SimilarTicketFinder } from './queue/similar-tickets';
import { TicketQueries } from './queue/ticket-queries';
import { TicketQueueController } from './queue/ticket-queue.controller';
import { TicketSetups } from './setup/ticket-setup.cache';
import { TicketSetupController } from './setup/ticket-setup.controller';
import { TicketSetupService } from './setup/ticket-setup.service';
import { SharedTransactions } from './shared-transactions';
import { TicketNumbers } from './ticket-numbers';
import { SlaRetimer } from './sla/sla-retimer';
import { TicketTimers } from './sla/ticket-timers';
import { TicketDesk } from './ticket-desk';
import { TicketEditor } from './ticket-editor';
import { TicketNotices } from './ticket-notices';
import { TicketOpener } from './ticket-opener';
import { TicketRelations } from './ticket-relations';
import { TicketStore } from './ticket-store';
import { TicketsController } from './tickets.controller';
import { TicketsService } from './tickets.service';

const shared = [TicketsService, TicketStore, TicketSetups, TicketQueries, PublicReplies];

@Module({
  imports: [OrganizationModule, NotificationsModule, ConversationsModule, RoutingModule],
  // The queue's fixed paths come before `tickets/:id`.
  controllers: [
    TicketQueueController,
    TicketsController,
    TicketSetupController,
    CustomerPageController,
  ],
  providers: [
    ...shared,
    ...[TicketDesk, TicketEditor, TicketOpener, TicketRelations, TicketNotices],
    ...[TicketTimers, SlaRetimer, SharedTransactions, TicketNumbers],
    ...[CustomerReplies, ChatLinks, CustomerRecords, CustomerPage],
    ...[SavedFilters, SimilarTicketFinder, TicketSetupService],
  ],
  exports: shared,
})
export class TicketsModule {}
