import { Module } from '@nestjs/common';
import { ConversationsModule } from '../conversations/conversations.module';
import { ImportsModule } from '../imports/imports.module';
import { LeadsModule } from '../leads/leads.module';
import { OrganizationModule } from '../organization/organization.module';
import { provideSettings } from '../platform/config/settings';
import { TicketsModule } from '../tickets/tickets.module';
import { BotController } from './bot.controller';
import { Brains } from './brains';
import { Matcher } from './matcher';
import { Outcomes } from './outcomes';
import { OwnModel } from './own-model/own-model';
import { OwnModelSettings } from './own-model/own-model.settings';
import { Records } from './records';
import { Responder } from './responder';
import { AnswersCsv } from './teaching/answers-csv';
import { Answers } from './teaching/answers.service';
import { BotConsole } from './teaching/console.service';
import { Lessons } from './teaching/lessons.service';
import { Missed } from './teaching/missed.service';
import { Trainer } from './trainer';
import { Transcripts } from './transcripts';

const shared = [Brains, Matcher, OwnModel, Transcripts];
const teaching = [Answers, AnswersCsv, BotConsole, Lessons, Missed];

@Module({
  imports: [ConversationsModule, ImportsModule, LeadsModule, OrganizationModule, TicketsModule],
  controllers: [BotController],
  providers: [
    ...shared,
    ...teaching,
    Outcomes,
    Records,
    Responder,
    Trainer,
    provideSettings(OwnModelSettings),
  ],
  exports: shared,
})
export class BotModule {}
