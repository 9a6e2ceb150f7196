import { SimulatedCustomer, SimulatedMessage } from '@contact-center/contract/simulator';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { Simulator } from './simulator.service';

@Controller('simulator/messages')
export class SimulatorController {
  constructor(private readonly simulator: Simulator) {}

  @Get()
  @AtLeast('admin')
  chat(@CurrentActor() actor: Actor, @Query() customer: SimulatedCustomer) {
    return this.simulator.chat(actor, customer);
  }

  @Post()
  @AtLeast('admin')
  say(@CurrentActor() actor: Actor, @Body() input: SimulatedMessage) {
    return this.simulator.say(actor, input);
  }
}
