import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module';
import { AutomationModule } from './automation/automation.module';
import { BotModule } from './bot/bot.module';
import { CallsModule } from './calls/calls.module';
import { ChannelsModule } from './channels/channels.module';
import { EmailChannelModule } from './channels/email/email.module';
import { SmsChannelModule } from './channels/sms/sms-channel.module';
import { WebChannelModule } from './channels/web/web.module';
import { ConversationsModule } from './conversations/conversations.module';
import { CustomersModule } from './customers/customers.module';
import { ImportsModule } from './imports/imports.module';
import { LeadsModule } from './leads/leads.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OrganizationModule } from './organization/organization.module';
import type { Installation } from './platform/config/installation';
import { PlatformModule } from './platform/platform.module';
import { ReportsModule } from './reports/reports.module';
import { RoutingModule } from './routing/routing.module';
import { SmsModule } from './sms/sms.module';
import { SuggestionsModule } from './suggestions/suggestions.module';
import { TicketsModule } from './tickets/tickets.module';

/** From the lowest layer up. */
const FEATURES = [
  OrganizationModule,
  AuthModule,
  ImportsModule,
  NotificationsModule,
  CustomersModule,
  ConversationsModule,
  RoutingModule,
  ChannelsModule,
  WebChannelModule,
  EmailChannelModule,
  SmsChannelModule,
  TicketsModule,
  LeadsModule,
  SmsModule,
  BotModule,
  SuggestionsModule,
  AutomationModule,
  ReportsModule,
  CallsModule,
];

@Module({})
export class AppModule {
  static of(installation: Installation): DynamicModule {
    return { module: AppModule, imports: [PlatformModule.of(installation), ...FEATURES] };
  }
}
