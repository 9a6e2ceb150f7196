import {
  CallSettings,
  DefaultLineChoice,
  EmployeeLines,
  LineChanges,
  NewLine,
} from '@contact-center/contract/calls';
import { Body, Controller, Get, HttpCode, Patch, Post, Put } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { LinesService } from './lines.service';

@Controller()
export class LinesController {
  constructor(
    private readonly lines: LinesService,
    private readonly database: Database,
  ) {}

  @Get('lines')
  async list(@CurrentActor() actor: Actor) {
    return wholeList(await this.lines.list(actor));
  }

  @Post('lines')
  @AtLeast('admin')
  create(@CurrentActor() actor: Actor, @Body() input: NewLine) {
    return this.lines.create(actor, input);
  }

  @Patch('lines/:id')
  @AtLeast('admin')
  change(@CurrentActor() actor: Actor, @Id() id: string, @Body() changes: LineChanges) {
    return this.lines.change(actor, id, changes);
  }

  @Put('employees/:id/lines')
  @AtLeast('admin')
  @HttpCode(204)
  assign(@CurrentActor() actor: Actor, @Id() id: string, @Body() { lineIds }: EmployeeLines) {
    return this.lines.assign(actor, id, lineIds);
  }

  @Put('me/default-line')
  @HttpCode(204)
  chooseDefault(@CurrentActor() actor: Actor, @Body() { lineId }: DefaultLineChoice) {
    return this.lines.chooseDefault(actor, lineId ?? null);
  }

  @Get('call-settings')
  settings(@CurrentActor() actor: Actor) {
    return this.lines.settings(this.database.db, actor.orgId);
  }

  @Put('call-settings')
  @AtLeast('admin')
  saveSettings(@CurrentActor() actor: Actor, @Body() settings: CallSettings) {
    return this.lines.saveSettings(actor, settings);
  }
}
