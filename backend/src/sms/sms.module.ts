import { Module } from '@nestjs/common';
import { ChannelsModule } from '../channels/channels.module';
import { SmsChannelModule } from '../channels/sms/sms-channel.module';
import { AfterHangup } from './after-hangup.service';
import { OptOuts } from './opt-outs.service';
import { SimulatedCarrier } from './simulated-carrier';
import { SmsDispatcher } from './sms-dispatcher';
import { SmsHistory } from './sms-history.service';
import { SmsOutbox } from './sms-outbox.service';
import { SmsSending } from './sms-sending.service';
import { SmsStatuses } from './sms-statuses.service';
import { SmsTemplatesController } from './sms-templates.controller';
import { SmsTemplates } from './sms-templates.service';
import { SmsController } from './sms.controller';

@Module({
  imports: [ChannelsModule, SmsChannelModule],
  controllers: [SmsController, SmsTemplatesController],
  providers: [
    ...[SmsTemplates, SmsSending, SmsHistory, AfterHangup, OptOuts],
    ...[SmsOutbox, SmsStatuses, SmsDispatcher, SimulatedCarrier],
  ],
  exports: [AfterHangup],
})
export class SmsModule {}
