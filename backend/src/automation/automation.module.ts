import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { ConversationsModule } from '../conversations/conversations.module';
import { ImportsModule } from '../imports/imports.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { TicketsModule } from '../tickets/tickets.module';
import { ApiKeysController } from './api-keys.controller';
import { ApiKeys } from './api-keys.service';
import { ConversationAlerts } from './conversation-alerts.service';
import { MacrosController } from './macros.controller';
import { MacrosService } from './macros.service';
import { ReferenceCheck } from './references.service';
import { RuleActions } from './rule-actions.service';
import { RuleEngine } from './rule-engine.service';
import { RuleTrials } from './rule-trials.service';
import { RulesController } from './rules.controller';
import { RulesService } from './rules.service';
import { TicketActions } from './ticket-actions.service';
import { TicketExportController } from './ticket-csv/ticket-export.controller';
import { TicketImport } from './ticket-csv/ticket-import';
import { TimedRules } from './timed-rules.service';
import { ConversationFeed } from './webhooks/conversation-feed.service';
import { TicketFeed } from './webhooks/ticket-feed.service';
import { WebhookOutbox } from './webhooks/webhook-outbox.service';
import { WebhookSender } from './webhooks/webhook-sender.service';
import { OutgoingWebhooksController } from './webhooks/webhooks.controller';
import { WebhooksService } from './webhooks/webhooks.service';

@Module({
  imports: [
    AuthModule,
    OrganizationModule,
    ImportsModule,
    NotificationsModule,
    ConversationsModule,
    TicketsModule,
  ],
  controllers: [
    ApiKeysController,
    TicketExportController,
    MacrosController,
    RulesController,
    OutgoingWebhooksController,
  ],
  // The feeds come before the engine, so that they announce a change before rules add theirs.
  providers: [
    ...[ConversationAlerts, ConversationFeed, TicketFeed],
    ...[WebhooksService, WebhookOutbox, WebhookSender],
    ...[MacrosService, RulesService, ReferenceCheck, RuleTrials],
    ...[RuleEngine, TimedRules, RuleActions, TicketActions],
    ...[TicketImport, ApiKeys],
  ],
})
export class AutomationModule {}
