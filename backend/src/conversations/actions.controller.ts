import {
  BulkTransfer,
  ConversationDetails,
  Snooze,
  Transfer,
} from '@contact-center/contract/conversation-actions';
import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { wholeList } from '../platform/database/paging';
import { toConversation } from './conversations.views';
import { Handover } from './handover.service';
import { Triage } from './triage.service';

@Controller('conversations')
export class ActionsController {
  constructor(
    private readonly handover: Handover,
    private readonly triage: Triage,
  ) {}

  @Get('labels')
  async labels(@CurrentActor() actor: Actor) {
    return wholeList(await this.triage.labels(actor));
  }

  @Post('transfer')
  @HttpCode(200)
  @AtLeast('supervisor')
  async transferAll(@CurrentActor() actor: Actor, @Body() input: BulkTransfer) {
    return wholeList((await this.handover.transferAll(actor, input)).map(toConversation));
  }

  @Patch(':id')
  async edit(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: ConversationDetails) {
    return toConversation(await this.triage.edit(actor, id, input));
  }

  @Post(':id/transfer')
  @HttpCode(200)
  async transfer(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: Transfer) {
    return toConversation(await this.handover.transfer(actor, id, input));
  }

  @Post(':id/take-over')
  @HttpCode(200)
  @AtLeast('supervisor')
  async takeOver(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.handover.takeOver(actor, id));
  }

  @Post(':id/release')
  @HttpCode(200)
  async release(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.handover.release(actor, id));
  }

  @Post(':id/return-to-bot')
  @HttpCode(200)
  async returnToBot(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.handover.returnToBot(actor, id));
  }

  @Post(':id/reopen')
  @HttpCode(200)
  async reopen(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.handover.reopen(actor, id));
  }

  @Post(':id/snooze')
  @HttpCode(200)
  async snooze(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: Snooze) {
    return toConversation(await this.triage.snooze(actor, id, input));
  }

  @Post(':id/wake')
  @HttpCode(200)
  async wake(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.triage.wake(actor, id));
  }

  @Post(':id/block')
  @HttpCode(200)
  async block(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.triage.setBlocked(actor, id, true));
  }

  @Post(':id/unblock')
  @HttpCode(200)
  async unblock(@CurrentActor() actor: Actor, @Id() id: string) {
    return toConversation(await this.triage.setBlocked(actor, id, false));
  }
}
