import { RuleInput, RuleOrder, RuleTrial } from '@contact-center/contract/automation';
import { Body, Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { RuleTrials } from './rule-trials.service';
import { RulesService } from './rules.service';

@Controller('ticket-rules')
@AtLeast('admin')
export class RulesController {
  constructor(
    private readonly rules: RulesService,
    private readonly trials: RuleTrials,
  ) {}

  @Get()
  list(@CurrentActor() actor: Actor) {
    return this.rules.list(actor);
  }

  @Post('order')
  @HttpCode(200)
  reorder(@CurrentActor() actor: Actor, @Body() order: RuleOrder) {
    return this.rules.reorder(actor, order);
  }

  @Post('try')
  @HttpCode(200)
  try(@CurrentActor() actor: Actor, @Body() trial: RuleTrial) {
    return this.trials.try(actor, trial);
  }

  @Post()
  create(@CurrentActor() actor: Actor, @Body() input: RuleInput) {
    return this.rules.create(actor, input);
  }

  @Put(':id')
  replace(@CurrentActor() actor: Actor, @Id() id: string, @Body() input: RuleInput) {
    return this.rules.replace(actor, id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.rules.remove(actor, id);
  }
}
