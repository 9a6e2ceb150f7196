import { Module } from '@nestjs/common';
import { OrganizationModule } from '../organization/organization.module';
import { provideSettings } from '../platform/config/settings';
import { SmsModule } from '../sms/sms.module';
import { CallFlow } from './call-flow';
import { CallHistory } from './call-history.service';
import { CallStore } from './call-store';
import { CallsController } from './calls.controller';
import { CallsService } from './calls.service';
import { LinesController } from './lines.controller';
import { LinesService } from './lines.service';
import { Monitor } from './monitor.service';
import { TelephonySettings } from './sip/telephony.settings';
import { TrunkHolder } from './sip/trunk-holder';
import { Switchboard } from './switchboard';
import { VoiceAgents } from './voice-agents';

@Module({
  imports: [OrganizationModule, SmsModule],
  controllers: [CallsController, LinesController],
  providers: [
    ...[
      LinesService,
      CallStore,
      VoiceAgents,
      CallFlow,
      Switchboard,
      CallsService,
      CallHistory,
      Monitor,
      TrunkHolder,
    ],
    provideSettings(TelephonySettings),
  ],
})
export class CallsModule {}
