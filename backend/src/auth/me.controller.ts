import { NewPasskey } from '@contact-center/contract/auth';
import { StatusChoice } from '@contact-center/contract/organization';
import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { AgentStatuses } from '../organization/agent-statuses.service';
import { CurrentActor, CurrentSessionId, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { Passkeys } from './passkeys.service';
import { Sessions } from './sessions.service';

@Controller()
export class MeController {
  constructor(
    private readonly sessions: Sessions,
    private readonly passkeys: Passkeys,
    private readonly statuses: AgentStatuses,
    private readonly database: Database,
  ) {}

  @Get('me')
  me(@CurrentActor() actor: Actor) {
    return this.sessions.me(actor);
  }

  @Put('me/status')
  async chooseStatus(@CurrentActor() actor: Actor, @Body() { status }: StatusChoice) {
    await this.database.transaction((tx) => this.statuses.choose(tx, actor.id, status));
    return this.sessions.me(actor);
  }

  @Post('auth/sign-out')
  @HttpCode(204)
  signOut(@CurrentActor() actor: Actor, @CurrentSessionId() sessionId: string) {
    return this.sessions.end(actor, sessionId);
  }

  @Get('me/devices')
  async devices(@CurrentActor() actor: Actor, @CurrentSessionId() sessionId: string) {
    return wholeList(await this.sessions.devices(actor, sessionId));
  }

  @Delete('me/devices/:id')
  @HttpCode(204)
  signOutDevice(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.sessions.end(actor, id);
  }

  @Get('me/passkeys')
  async listPasskeys(@CurrentActor() actor: Actor) {
    return wholeList(await this.passkeys.list(actor));
  }

  @Post('me/passkeys/options')
  async passkeyChallenge(@CurrentActor() actor: Actor, @CurrentSessionId() sessionId: string) {
    await this.sessions.mustBeDevice(sessionId);
    return this.passkeys.challengeToAdd(actor);
  }

  @Post('me/passkeys')
  addPasskey(@CurrentActor() actor: Actor, @Body() input: NewPasskey) {
    return this.passkeys.add(actor, input);
  }

  @Delete('me/passkeys/:id')
  @HttpCode(204)
  removePasskey(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.passkeys.remove(actor, id);
  }
}
