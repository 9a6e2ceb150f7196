import { Module } from '@nestjs/common';
import { CustomersModule } from '../customers/customers.module';
import { Announcer } from './announcer';
import { ConversationStore } from './conversation-store';
import { ConversationsController } from './conversations.controller';
import { Inbox } from './inbox.service';
import { Intake } from './intake.service';
import { Lifecycle } from './lifecycle.service';
import { MessageLog } from './message-log';
import { Thread } from './thread.service';

const services = [ConversationStore, MessageLog, Intake, Lifecycle, Inbox, Thread];

@Module({
  imports: [CustomersModule],
  controllers: [ConversationsController],
  providers: [...services, Announcer],
  exports: services,
})
export class ConversationsModule {}
