import { AssistRequest, SuggestionStatsQuery } from '@contact-center/contract/suggestions';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { RateLimit } from '../platform/http/rate-limit';
import { Assistant } from './assistant.service';
import { Feedback } from './feedback.service';
import { Subjects } from './subjects';
import { Suggestions } from './suggestions.service';

const ASSISTS_PER_MINUTE = 30;

@Controller()
export class SuggestionsController {
  constructor(
    private readonly subjects: Subjects,
    private readonly suggestions: Suggestions,
    private readonly assistant: Assistant,
    private readonly feedback: Feedback,
  ) {}

  @Get('conversations/:id/suggestions')
  async forConversation(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.suggestions.offer(actor, await this.subjects.conversation(actor, id));
  }

  @Get('tickets/:id/suggestions')
  async forTicket(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.suggestions.offer(actor, await this.subjects.ticket(actor, id));
  }

  @Post('conversations/:id/assist')
  @HttpCode(200)
  @RateLimit(ASSISTS_PER_MINUTE)
  async assistInConversation(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() request: AssistRequest,
  ) {
    return this.assistant.assist(actor, await this.subjects.conversation(actor, id), request);
  }

  @Post('tickets/:id/assist')
  @HttpCode(200)
  @RateLimit(ASSISTS_PER_MINUTE)
  async assistInTicket(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() request: AssistRequest,
  ) {
    return this.assistant.assist(actor, await this.subjects.ticket(actor, id), request);
  }

  @Get('suggestions/stats')
  @AtLeast('supervisor')
  stats(@CurrentActor() { orgId }: Actor, @Query() { days }: SuggestionStatsQuery) {
    return this.feedback.stats(orgId, days);
  }
}
