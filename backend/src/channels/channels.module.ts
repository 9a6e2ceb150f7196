import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { CustomersModule } from '../customers/customers.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationModule } from '../organization/organization.module';
import { ChannelDirectory } from './channel-directory';
import { ChannelHealth } from './channel-health';
import { ChannelLinks } from './channel-links';
import { ChannelMemories } from './channel-memory';
import { ChannelRegistry } from './channel-registry';
import { ChannelUpkeep } from './channel-upkeep';
import { ChannelsController } from './channels.controller';
import { ChannelsService } from './channels.service';
import { ChannelIntake } from './inbound/channel-intake';
import { Echoes } from './inbound/echoes';
import { HeldWebhooks } from './inbound/held-webhooks';
import { InboundMedia } from './inbound/inbound-media';
import { InboundMessages } from './inbound/inbound-messages';
import { MessageChanges } from './inbound/message-changes';
import { ProfileNames } from './inbound/profile-names';
import { Senders } from './inbound/senders';
import { WebhooksController } from './inbound/webhooks.controller';
import { Webhooks } from './inbound/webhooks.service';
import { MessageEdits } from './message-edits';
import { Courier } from './outbound/courier';
import { Delivery } from './outbound/delivery.service';
import { PartContents } from './outbound/part-contents';
import { PartQueue } from './outbound/part-queue';
import { Receipts } from './outbound/receipts.service';
import { Recipients } from './recipients';
import { SimulatorController } from './simulator/simulator.controller';
import { Simulator } from './simulator/simulator.service';
import { FirstMessages } from './writing/first-messages.service';
import { Replies } from './writing/replies.service';
import { Templates } from './writing/templates.service';
import { WritingController } from './writing/writing.controller';

const shared = [
  ...[ChannelsService, ChannelRegistry, ChannelDirectory, ChannelHealth, ChannelLinks],
  ...[ChannelIntake, InboundMedia, Receipts, Recipients],
];

@Module({
  imports: [NotificationsModule, OrganizationModule, CustomersModule, ConversationsModule],
  controllers: [ChannelsController, WebhooksController, WritingController, SimulatorController],
  providers: [
    ...shared,
    ...[ChannelMemories, ChannelUpkeep, MessageEdits],
    ...[Webhooks, HeldWebhooks, InboundMessages, Echoes, MessageChanges, Senders, ProfileNames],
    ...[Templates, Replies, FirstMessages, Simulator],
    ...[Delivery, Courier, PartQueue, PartContents],
  ],
  exports: shared,
})
export class ChannelsModule {}
