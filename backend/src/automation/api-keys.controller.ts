import { NewApiKey } from '@contact-center/contract/integrations';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { AtLeast, CurrentActor, CurrentSessionId, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { ApiKeys } from './api-keys.service';

@Controller('api-keys')
@AtLeast('admin')
export class ApiKeysController {
  constructor(private readonly keys: ApiKeys) {}

  @Get()
  list(@CurrentActor() actor: Actor) {
    return this.keys.list(actor);
  }

  @Post()
  create(
    @CurrentActor() actor: Actor,
    @CurrentSessionId() sessionId: string,
    @Body() input: NewApiKey,
  ) {
    return this.keys.create(actor, sessionId, input);
  }

  @Delete(':id')
  @HttpCode(204)
  revoke(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.keys.revoke(actor, id);
  }
}
