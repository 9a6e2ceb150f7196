import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { CustomersModule } from '../customers/customers.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { ActionsController } from './actions.controller';
import { Announcer } from './announcer';
import { ConversationSearch } from './conversation-search';
import { ConversationStore } from './conversation-store';
import { ConversationsController } from './conversations.controller';
import { CustomerRecords } from './customer-records';
import { FollowUps } from './follow-ups';
import { Handover } from './handover.service';
import { Inbox } from './inbox.service';
import { Intake } from './intake.service';
import { Lifecycle } from './lifecycle.service';
import { MessageLog } from './message-log';
import { Presence } from './presence.service';
import { SavedRepliesController } from './saved-replies/saved-replies.controller';
import { SavedReplies } from './saved-replies/saved-replies.service';
import { Thread } from './thread.service';
import { Triage } from './triage.service';

const services = [
  ConversationStore,
  MessageLog,
  Intake,
  Lifecycle,
  Inbox,
  Thread,
  Presence,
  SavedReplies,
];

@Module({
  imports: [AuthModule, CustomersModule, NotificationsModule, OrganizationModule],
  // `labels` must be matched before `:id`.
  controllers: [ActionsController, ConversationsController, SavedRepliesController],
  providers: [
    ...services,
    Announcer,
    ConversationSearch,
    CustomerRecords,
    FollowUps,
    Handover,
    Triage,
  ],
  exports: services,
})
export class ConversationsModule {}
