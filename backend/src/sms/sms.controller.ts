import { PageQuery } from '@contact-center/contract/api';
import { HangupSmsChanges, NewSms, NewSmsBatch } from '@contact-center/contract/sms';
import { SmsMessageQuery, type SmsCarrier } from '@contact-center/contract/sms';
import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database, only } from '../platform/database/database';
import { AfterHangup } from './after-hangup.service';
import { SmsHistory } from './sms-history.service';
import { SmsOutbox } from './sms-outbox.service';
import { SmsSending } from './sms-sending.service';

@Controller('sms')
export class SmsController {
  constructor(
    private readonly database: Database,
    private readonly sending: SmsSending,
    private readonly history: SmsHistory,
    private readonly outbox: SmsOutbox,
    private readonly afterHangup: AfterHangup,
  ) {}

  @Get('carrier')
  async carrier(@CurrentActor() actor: Actor): Promise<SmsCarrier> {
    const channel = await this.outbox.channelOf(this.database.db, actor.orgId);
    return { simulated: !channel, channelName: channel?.name ?? null };
  }

  @Post('batches')
  sendBatch(@CurrentActor() actor: Actor, @Body() input: NewSmsBatch) {
    return this.sending.sendBatch(actor, input);
  }

  @Get('batches')
  batches(@CurrentActor() actor: Actor, @Query() query: PageQuery) {
    return this.history.batches(actor.orgId, query);
  }

  @Get('batches/:id')
  batch(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.history.batch(actor.orgId, id);
  }

  @Post('batches/:id/retry')
  @HttpCode(204)
  async retry(@CurrentActor() actor: Actor, @Id() id: string) {
    await this.sending.retryFailed(actor, (await this.history.batch(actor.orgId, id)).id);
  }

  @Post('messages')
  async sendOne(@CurrentActor() actor: Actor, @Body() input: NewSms) {
    const batchId = await this.sending.sendOne(actor, input);
    return only((await this.history.messages(actor.orgId, { batchId })).items);
  }

  @Get('messages')
  messages(@CurrentActor() actor: Actor, @Query() query: SmsMessageQuery) {
    return this.history.messages(actor.orgId, query);
  }

  @Get('after-hangup')
  @AtLeast('admin')
  hangupConfig(@CurrentActor() actor: Actor) {
    return this.afterHangup.config(actor.orgId);
  }

  @Patch('after-hangup')
  @AtLeast('admin')
  configureHangup(@CurrentActor() actor: Actor, @Body() changes: HangupSmsChanges) {
    return this.afterHangup.configure(actor.orgId, changes);
  }
}
