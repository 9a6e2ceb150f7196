import { PageQuery, SearchQuery } from '@contact-center/contract/api';
import {
  BotAnswerChanges,
  BotLesson,
  BotSettingsChanges,
  BotTrial,
  NewBotAnswer,
} from '@contact-center/contract/bot';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { AtLeast, CurrentActor, Id } from '../platform/access/decorators';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { AnswersCsv } from './teaching/answers-csv';
import { Answers } from './teaching/answers.service';
import { BotConsole } from './teaching/console.service';
import { Lessons } from './teaching/lessons.service';
import { Missed } from './teaching/missed.service';

@Controller('bot')
@AtLeast('admin')
export class BotController {
  constructor(
    private readonly database: Database,
    private readonly answers: Answers,
    private readonly csv: AnswersCsv,
    private readonly botConsole: BotConsole,
    private readonly missed: Missed,
    private readonly lessons: Lessons,
  ) {}

  @Get('answers')
  list(@CurrentActor() { orgId }: Actor, @Query() query: SearchQuery) {
    return this.answers.list(orgId, query);
  }

  @Post('answers')
  create(@CurrentActor() { orgId }: Actor, @Body() input: NewBotAnswer) {
    return this.answers.create(orgId, input);
  }

  @Get('answers/export')
  download(@CurrentActor() { orgId }: Actor) {
    return this.csv.download(orgId);
  }

  @Get('answers/:id')
  get(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    return this.answers.get(this.database.db, orgId, id);
  }

  @Patch('answers/:id')
  change(@CurrentActor() { orgId }: Actor, @Id() id: string, @Body() changes: BotAnswerChanges) {
    return this.answers.change(orgId, id, changes);
  }

  @Delete('answers/:id')
  @HttpCode(204)
  remove(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    return this.answers.remove(orgId, id);
  }

  @Get('overlaps')
  async overlaps(@CurrentActor() { orgId }: Actor) {
    return wholeList(await this.botConsole.overlaps(orgId));
  }

  @Get('settings')
  settings(@CurrentActor() { orgId }: Actor) {
    return this.botConsole.settings(orgId);
  }

  @Patch('settings')
  changeSettings(@CurrentActor() { orgId }: Actor, @Body() changes: BotSettingsChanges) {
    return this.botConsole.changeSettings(orgId, changes);
  }

  @Post('test')
  @HttpCode(200)
  tryOut(@CurrentActor() { orgId }: Actor, @Body() { text }: BotTrial) {
    return this.botConsole.tryOut(orgId, text);
  }

  @Get('missed')
  async missedGroups(@CurrentActor() { orgId }: Actor) {
    return wholeList(await this.missed.groups(orgId));
  }

  @Post('lessons')
  @HttpCode(204)
  learn(@CurrentActor() { orgId }: Actor, @Body() lesson: BotLesson) {
    return this.lessons.learn(orgId, lesson);
  }

  @Get('unanswerable')
  unanswerable(@CurrentActor() { orgId }: Actor, @Query() query: PageQuery) {
    return this.lessons.unanswerable(orgId, query);
  }

  @Delete('unanswerable/:id')
  @HttpCode(204)
  reconsider(@CurrentActor() { orgId }: Actor, @Id() id: string) {
    return this.lessons.reconsider(orgId, id);
  }
}
