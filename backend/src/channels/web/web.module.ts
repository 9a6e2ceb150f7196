import { Module, type OnModuleInit } from '@nestjs/common';
import { ConversationsModule } from '../../conversations/conversations.module';
import { CustomersModule } from '../../customers/customers.module';
import { RoutingModule } from '../../routing/routing.module';
import { ChannelRegistry } from '../channel-registry';
import { ChannelsModule } from '../channels.module';
import { EmailReplies } from './email-replies';
import { EntranceController } from './entrance.controller';
import { VisitorAccess } from './visitor-access';
import { VisitorChats } from './visitor-chats';
import { VisitorMessages } from './visitor-messages';
import { VisitorProfiles } from './visitor-profiles';
import { VisitorSockets } from './visitor-sockets.gateway';
import { VisitorsController } from './visitors.controller';
import { VISITOR_ADAPTERS } from './web.adapters';
import { WidgetFilesController } from './widget-files.controller';

/** The web and app channels, whose customers read from this server through the visitor API. */
@Module({
  imports: [CustomersModule, ConversationsModule, RoutingModule, ChannelsModule],
  controllers: [EntranceController, VisitorsController, WidgetFilesController],
  providers: [
    VisitorAccess,
    VisitorChats,
    VisitorMessages,
    VisitorProfiles,
    VisitorSockets,
    EmailReplies,
  ],
})
export class WebChannelModule implements OnModuleInit {
  constructor(private readonly registry: ChannelRegistry) {}

  onModuleInit(): void {
    for (const adapter of VISITOR_ADAPTERS) this.registry.register(adapter);
  }
}
