import { MacroInput, MacroRun } from '@contact-center/contract/automation';
import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { MacrosService } from './macros.service';

@Controller('macros')
export class MacrosController {
  constructor(private readonly macros: MacrosService) {}

  @Get()
  list(@CurrentActor() actor: Actor) {
    return this.macros.list(actor);
  }

  @Post(':id/run')
  @HttpCode(200)
  run(@CurrentActor() actor: Actor, @Id() id: string, @Body() run: MacroRun) {
    return this.macros.run(actor, id, run);
  }

  @Post()
  @AtLeast('admin')
  create(@CurrentActor() actor: Actor, @Body() input: MacroInput) {
    return this.macros.create(actor, input);
  }

  @Put(':id')
  @AtLeast('admin')
  replace(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: MacroInput) {
    return this.macros.replace(actor, id, input);
  }

  @Delete(':id')
  @AtLeast('admin')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.macros.remove(actor, id);
  }
}
