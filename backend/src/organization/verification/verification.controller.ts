import { VerificationRequest, VerificationVerdict } from '@contact-center/contract/verification';
import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { Database } from '../../platform/database/database';
import { wholeList } from '../../platform/database/paging';
import { Verifications } from './verification.service';

@Controller()
export class VerificationController {
  constructor(
    private readonly verifications: Verifications,
    private readonly database: Database,
  ) {}

  @Get('me/verification')
  own(@CurrentActor() actor: Actor) {
    return this.verifications.own(actor);
  }

  @Post('me/verification')
  submit(@CurrentActor() actor: Actor, @Body() request: VerificationRequest) {
    return this.verifications.submit(actor, request);
  }

  @Get('verifications')
  @AtLeast('admin')
  async pending(@CurrentActor() actor: Actor) {
    return wholeList(await this.verifications.pending(this.database.db, actor));
  }

  @Post('verifications/:id')
  @AtLeast('admin')
  @HttpCode(204)
  review(
    @CurrentActor() actor: Actor,
    @Id() employeeId: string,
    @Body() verdict: VerificationVerdict,
  ) {
    return this.verifications.review(actor, employeeId, verdict);
  }
}
