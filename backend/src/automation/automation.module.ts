import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { ConversationAlerts } from './conversation-alerts.service';
import { ConversationFeed } from './webhooks/conversation-feed.service';
import { WebhookOutbox } from './webhooks/webhook-outbox.service';
import { WebhookSender } from './webhooks/webhook-sender.service';
import { OutgoingWebhooksController } from './webhooks/webhooks.controller';
import { WebhooksService } from './webhooks/webhooks.service';

@Module({
  imports: [OrganizationModule, NotificationsModule, ConversationsModule],
  controllers: [OutgoingWebhooksController],
  providers: [ConversationAlerts, WebhooksService, WebhookOutbox, WebhookSender, ConversationFeed],
})
export class AutomationModule {}
