import { Module } from '@nestjs/common';
import { ConversationsModule } from '../../conversations/conversations.module';
import { ChannelsModule } from '../channels.module';
import { VisitorsController } from './visitors.controller';
import { Visitors } from './visitors.service';

@Module({
  imports: [ChannelsModule, ConversationsModule],
  controllers: [VisitorsController],
  providers: [Visitors],
})
export class WebChannelModule {}
