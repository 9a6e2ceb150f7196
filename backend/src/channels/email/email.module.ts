import { Module } from '@nestjs/common';
import { ConversationsModule } from '../../conversations/conversations.module';
import { CustomersModule } from '../../customers/customers.module';
import { ChannelsModule } from '../channels.module';
import { EmailAdapter } from './email.adapter';
import { MailIntake } from './inbound/mail-intake';
import { MailLedger } from './mail-ledger';
import { ConversationMail } from './outbound/conversation-mail';
import { MailSender } from './outbound/mail-sender';
import { RequestedMail } from './outbound/requested-mail';

@Module({
  imports: [ChannelsModule, ConversationsModule, CustomersModule],
  providers: [EmailAdapter, MailIntake, MailLedger, MailSender, ConversationMail, RequestedMail],
})
export class EmailChannelModule {}
