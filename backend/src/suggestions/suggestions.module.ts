import { Module } from '@nestjs/common';
import { BotModule } from '../bot/bot.module';
import { ConversationsModule } from '../conversations/conversations.module';
import { TicketsModule } from '../tickets/tickets.module';
import { Assistant } from './assistant.service';
import { Feedback } from './feedback.service';
import { PastReplies } from './past-replies';
import { Subjects } from './subjects';
import { SuggestionsController } from './suggestions.controller';
import { Suggestions } from './suggestions.service';

@Module({
  imports: [BotModule, ConversationsModule, TicketsModule],
  controllers: [SuggestionsController],
  providers: [Assistant, Feedback, PastReplies, Subjects, Suggestions],
})
export class SuggestionsModule {}
