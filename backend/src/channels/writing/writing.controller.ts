import { FirstMessage, TemplateMessage } from '@contact-center/contract/channels';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { toConversation, toMessage } from '../../conversations/conversations.views';
import { CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { wholeList } from '../../platform/database/paging';
import { Files } from '../../platform/files/files.service';
import { ChannelsService } from '../channels.service';
import { FirstMessages } from './first-messages.service';
import { Replies } from './replies.service';
import { Templates } from './templates.service';

@Controller()
export class WritingController {
  constructor(
    private readonly channels: ChannelsService,
    private readonly templates: Templates,
    private readonly replies: Replies,
    private readonly firstMessages: FirstMessages,
    private readonly files: Files,
  ) {}

  @Get('conversations/:id/reply-window')
  replyWindow(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.replies.windowOf(actor, id);
  }

  @Get('channels/:id/templates')
  async listTemplates(@CurrentActor() actor: Actor, @Id() id: string) {
    return wholeList(await this.templates.list(await this.channels.findFor(actor, id)));
  }

  @Post('conversations/:id/template-messages')
  async sendTemplate(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() input: TemplateMessage,
  ) {
    return toMessage((await this.replies.sendTemplate(actor, id, input)).message, this.files);
  }

  @Get('customers/:id/writable-channels')
  async writableChannels(@CurrentActor() actor: Actor, @Id() id: string) {
    return wholeList(await this.firstMessages.channelsFor(actor, id));
  }

  @Post('conversations')
  async writeFirst(@CurrentActor() actor: Actor, @Body() input: FirstMessage) {
    return toConversation(await this.firstMessages.send(actor, input));
  }
}
