import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { ConversationAlerts } from './conversation-alerts.service';

@Module({
  imports: [OrganizationModule, NotificationsModule, ConversationsModule],
  providers: [ConversationAlerts],
})
export class AutomationModule {}
