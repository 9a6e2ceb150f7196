import {
  CallControls,
  CallMedia,
  CallQuery,
  CallTransfer,
  KeyPress,
  NewCall,
  SimulatedCaller,
  WrapUp,
} from '@contact-center/contract/calls';
import { Body, Controller, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { wholeList } from '../platform/database/paging';
import { RateLimit } from '../platform/http/rate-limit';
import { CallHistory } from './call-history.service';
import { CallsService } from './calls.service';
import { toCall, toOwnCall } from './calls.views';
import { Monitor } from './monitor.service';

@Controller('calls')
export class CallsController {
  constructor(
    private readonly calls: CallsService,
    private readonly history: CallHistory,
    private readonly monitor: Monitor,
  ) {}

  @Get()
  list(@CurrentActor() actor: Actor, @Query() query: CallQuery) {
    return this.history.list(actor, query);
  }

  @Get('current')
  async current(@CurrentActor() actor: Actor) {
    return wholeList(await this.history.current(actor));
  }

  @Get('monitor')
  @AtLeast('supervisor')
  async grid(@CurrentActor() actor: Actor) {
    return wholeList(await this.monitor.grid(actor));
  }

  @Post()
  @RateLimit(30)
  async dial(@CurrentActor() actor: Actor, @Body() input: NewCall) {
    return toOwnCall(await this.calls.dial(actor, input), actor.id);
  }

  @Post('simulated')
  @AtLeast('admin')
  async simulate(@CurrentActor() actor: Actor, @Body() caller: SimulatedCaller) {
    return toCall(await this.calls.simulateIncoming(actor, caller));
  }

  @Patch(':id')
  async control(@CurrentActor() actor: Actor, @Id() id: string, @Body() controls: CallControls) {
    return toOwnCall(await this.calls.control(actor, id, controls), actor.id);
  }

  @Post(':id/answer')
  @HttpCode(200)
  async answer(@CurrentActor() actor: Actor, @Id() id: string, @Body() { sdp }: CallMedia) {
    return toOwnCall(await this.calls.answer(actor, id, sdp), actor.id);
  }

  @Post(':id/rejoin')
  @HttpCode(200)
  async rejoin(@CurrentActor() actor: Actor, @Id() id: string, @Body() { sdp }: CallMedia) {
    return toOwnCall(await this.calls.rejoin(actor, id, sdp), actor.id);
  }

  @Post(':id/keys')
  @HttpCode(200)
  async press(@CurrentActor() actor: Actor, @Id() id: string, @Body() { key }: KeyPress) {
    return toOwnCall(await this.calls.press(actor, id, key), actor.id);
  }

  @Post(':id/transfer')
  @HttpCode(200)
  async transfer(
    @CurrentActor() actor: Actor,
    @Id() id: string,
    @Body() { employeeId }: CallTransfer,
  ) {
    return toOwnCall(await this.calls.transfer(actor, id, employeeId), actor.id);
  }

  @Post(':id/hangup')
  @HttpCode(200)
  async hangUp(@CurrentActor() actor: Actor, @Id() id: string) {
    return toOwnCall(await this.calls.hangUp(actor, id), actor.id);
  }

  @Put(':id/wrap-up')
  async wrapUp(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: WrapUp) {
    return toOwnCall(await this.calls.wrapUp(actor, id, input), actor.id);
  }
}
