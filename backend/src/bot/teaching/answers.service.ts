import type { Page, SearchQuery } from '@contact-center/contract/api';
import { MAX_ANSWERS, MAX_QUESTIONS } from '@contact-center/contract/bot';
import type { BotAnswer, BotAnswerChanges, NewBotAnswer } from '@contact-center/contract/bot';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, count, eq, inArray, sql } from 'drizzle-orm';
import { DepartmentsService } from '../../organization/departments.service';
import { ownRecord } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { Database, type Db, lockName, only, type Tx } from '../../platform/database/database';
import { paging } from '../../platform/database/paging';
import { found, invalid, invalidField } from '../../platform/errors';
import { type AnswerRow, botAnswers } from '../bot.tables';
import { toAnswer } from '../bot.views';
import { Brains } from '../brains';

const distinct = <Item>(items: Item[]) => [...new Set(items)];

@Injectable()
export class Answers {
  constructor(
    private readonly database: Database,
    private readonly departments: DepartmentsService,
    private readonly brains: Brains,
    private readonly clock: Clock,
  ) {}

  async list(orgId: string, query: SearchQuery): Promise<Page<BotAnswer>> {
    const pages = paging<AnswerRow>(query, {
      by: [botAnswers.id],
      direction: 'desc',
      of: ({ id }) => [id],
    });
    const { title, answer, questions } = botAnswers;
    const text = sql`concat_ws(' ', ${title}, ${answer}, array_to_string(${questions}, ' '))`;
    const matches = query.q ? sql`strpos(lower(${text}), lower(${query.q})) > 0` : undefined;
    const rows = await this.database.db
      .select()
      .from(botAnswers)
      .where(and(eq(botAnswers.orgId, orgId), matches, pages.after))
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    return pages.page(rows, toAnswer);
  }

  async get(db: Db, orgId: string, id: string): Promise<BotAnswer> {
    const [row] = await db
      .select()
      .from(botAnswers)
      .where(ownRecord(botAnswers, orgId, id));
    return toAnswer(found(row, 'Answer'));
  }

  create(orgId: string, input: NewBotAnswer): Promise<BotAnswer> {
    return this.teach(orgId, async (tx) => {
      await this.checkReferences(tx, orgId, input);
      return only(await this.insert(tx, orgId, [input]));
    });
  }

  change(orgId: string, id: string, changes: BotAnswerChanges): Promise<BotAnswer> {
    return this.teach(orgId, async (tx) => {
      await this.get(tx, orgId, id);
      await this.checkReferences(tx, orgId, changes);
      return this.update(tx, orgId, id, changes);
    });
  }

  remove(orgId: string, id: string): Promise<void> {
    return this.teach(orgId, async (tx) => {
      const removed = await tx
        .delete(botAnswers)
        .where(ownRecord(botAnswers, orgId, id))
        .returning();
      found(removed[0], 'Answer');
      await tx
        .update(botAnswers)
        .set({ followUpIds: sql`array_remove(${botAnswers.followUpIds}, ${id}::uuid)` })
        .where(and(eq(botAnswers.orgId, orgId), arrayContains(botAnswers.followUpIds, [id])));
    });
  }

  /** One change at a time, after which every process retrains. */
  teach<Result>(orgId: string, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      await this.beginTeaching(tx, orgId);
      return work(tx);
    });
  }

  async beginTeaching(tx: Tx, orgId: string): Promise<void> {
    await lockName(tx, `bot ${orgId}`);
    this.brains.changed(tx, orgId);
  }

  async insert(tx: Tx, orgId: string, inputs: NewBotAnswer[]): Promise<BotAnswer[]> {
    const updatedAt = this.clock.now();
    const rows = await tx
      .insert(botAnswers)
      .values(
        inputs.map((input) => ({
          ...input,
          questions: distinct(input.questions),
          orgId,
          updatedAt,
        })),
      )
      .returning();
    await this.checkSize(tx, orgId);
    return rows.map(toAnswer);
  }

  async update(tx: Tx, orgId: string, id: string, changes: BotAnswerChanges): Promise<BotAnswer> {
    const rows = await tx
      .update(botAnswers)
      .set({
        ...changes,
        questions: changes.questions && distinct(changes.questions),
        followUpIds:
          changes.followUpIds && distinct(changes.followUpIds).filter((other) => other !== id),
        updatedAt: this.clock.now(),
      })
      .where(ownRecord(botAnswers, orgId, id))
      .returning();
    await this.checkSize(tx, orgId);
    return toAnswer(found(rows[0], 'Answer'));
  }

  private async checkSize(tx: Tx, orgId: string): Promise<void> {
    const size = only(
      await tx
        .select({
          answers: count(),
          questions: sql`sum(cardinality(${botAnswers.questions}))`.mapWith(Number),
        })
        .from(botAnswers)
        .where(eq(botAnswers.orgId, orgId)),
    );
    if (size.answers <= MAX_ANSWERS && size.questions <= MAX_QUESTIONS) return;
    throw invalid(
      'bot_full',
      `The bot holds at most ${MAX_ANSWERS} answers and ${MAX_QUESTIONS} example questions`,
      { answers: MAX_ANSWERS, questions: MAX_QUESTIONS },
    );
  }

  private async checkReferences(tx: Tx, orgId: string, input: BotAnswerChanges): Promise<void> {
    const { action, translations = [] } = input;
    await this.departments.mustExist(tx, orgId, action?.departmentId, 'action.departmentId');
    if (distinct(translations.map(({ language }) => language)).length < translations.length) {
      throw invalidField('translations', 'language_twice', 'Give each language one version');
    }
    if (
      action?.type === 'lead' &&
      !action.collect.some((kind) => kind === 'email' || kind === 'phone')
    ) {
      throw invalidField(
        'action.collect',
        'lead_needs_contact',
        'A lead needs an e-mail address or a phone number',
      );
    }
    const ids = distinct(input.followUpIds ?? []);
    if (ids.length === 0) return;
    const known = await tx.$count(
      botAnswers,
      and(eq(botAnswers.orgId, orgId), inArray(botAnswers.id, ids)),
    );
    if (known < ids.length)
      throw invalidField('followUpIds', 'unknown_answer', 'There is no such answer');
  }
}
