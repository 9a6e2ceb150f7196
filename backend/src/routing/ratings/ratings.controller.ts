import { Controller, Get } from '@nestjs/common';
import { CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { Ratings } from './ratings.service';

@Controller('conversations/:id/rating')
export class RatingsController {
  constructor(private readonly ratings: Ratings) {}

  @Get()
  get(@CurrentActor() actor: Actor, @Id() id: string) {
    return this.ratings.of(actor, id);
  }
}
