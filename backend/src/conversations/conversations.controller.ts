import { ConversationQuery, ReadMark } from '@contact-center/contract/conversations';
import { AgentMessage, MessageQuery } from '@contact-center/contract/messages';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { toConversation } from './conversations.views';
import { Inbox } from './inbox.service';
import { Lifecycle } from './lifecycle.service';
import { Thread } from './thread.service';

@Controller('conversations')
export class ConversationsController {
  constructor(
    private readonly inbox: Inbox,
    private readonly lifecycle: Lifecycle,
    private readonly thread: Thread,
  ) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: ConversationQuery) {
    return this.inbox.list(actor, query);
  }

  @Get('counts')
  counts(@CurrentActor() actor: Actor, @Query() query: ConversationQuery) {
    return this.inbox.counts(actor, query);
  }

  @Get(':id')
  get(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.inbox.get(actor, id);
  }

  @Post(':id/accept')
  @HttpCode(200)
  async accept(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.lifecycle.accept(actor, id));
  }

  @Post(':id/close')
  @HttpCode(200)
  async close(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.lifecycle.closeAs(actor, id));
  }

  @Post(':id/read')
  @HttpCode(200)
  async markRead(@CurrentActor() actor: Actor, @Id() id: string, @Body() { seq }: ReadMark) {
    return toConversation(await this.thread.markRead(actor, id, seq));
  }

  @Get(':id/messages')
  messages(@CurrentActor() actor: Actor, @Id() id: string, @Query() query: MessageQuery) {
    return this.thread.list(actor, id, query);
  }

  @Post(':id/messages')
  send(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: AgentMessage) {
    return this.thread.send(actor, id, input);
  }

  @Post(':id/messages/:messageId/retry')
  @HttpCode(200)
  retry(@CurrentActor() actor: Actor, @Id() id: string, @Id('messageId') messageId: string) {
    return this.thread.retry(actor, id, messageId);
  }
}
