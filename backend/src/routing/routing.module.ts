import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { Assigner } from './assigner';
import { AwayReplies } from './away-replies';
import { LongWaits } from './long-waits';
import { Patrol } from './patrol';
import { RatingsController } from './ratings/ratings.controller';
import { Ratings } from './ratings/ratings.service';
import { RoutingSettingsService } from './routing-settings.service';
import { RoutingController } from './routing.controller';
import { StalledConversations } from './stalled-conversations';

@Module({
  imports: [NotificationsModule, ConversationsModule],
  controllers: [RoutingController, RatingsController],
  providers: [
    RoutingSettingsService,
    Assigner,
    AwayReplies,
    StalledConversations,
    LongWaits,
    Patrol,
    Ratings,
  ],
  exports: [RoutingSettingsService],
})
export class RoutingModule {}
