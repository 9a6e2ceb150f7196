import { MAX_QUESTIONS_PER_ANSWER, NewBotAnswer } from '@contact-center/contract/bot';
import type { BotLesson, UnanswerableQuestion } from '@contact-center/contract/bot';
import type { Page, PageQuery } from '@contact-center/contract/api';
import { BLANK } from '@contact-center/contract/suggestions';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { conversations } from '../../conversations/conversations.tables';
import { CustomerErased, CustomerExported } from '../../customers/customers.events';
import { ownRecord } from '../../platform/access/policy';
import { Database, only, type Tx } from '../../platform/database/database';
import { paging } from '../../platform/database/paging';
import { conflict, found, invalidField } from '../../platform/errors';
import { OnEvent } from '../../platform/events/events';
import { checkInput } from '../../platform/http/input.pipe';
import { type MissedRow, missedQuestions } from '../bot.tables';
import { Answers } from './answers.service';

/** Teaches the bot from missed questions, and makes it forget those of an erased customer. */
@Injectable()
export class Lessons {
  constructor(
    private readonly database: Database,
    private readonly answers: Answers,
  ) {}

  learn(orgId: string, lesson: BotLesson): Promise<void> {
    return this.answers.teach(orgId, async (tx) => {
      const chosen = and(
        eq(missedQuestions.orgId, orgId),
        eq(missedQuestions.status, 'open'),
        inArray(missedQuestions.id, lesson.ids),
      );
      const rows = await tx.select().from(missedQuestions).where(chosen);
      if (rows.length === 0)
        throw conflict('already_taught', 'These questions have been dealt with');
      if (lesson.kind === 'dismiss') return void (await tx.delete(missedQuestions).where(chosen));
      const questions = [...new Set(rows.map(({ text }) => text))];
      const learned =
        lesson.kind === 'no_answer'
          ? ({ status: 'no_answer', answerId: null } as const)
          : ({
              status: 'taught',
              answerId: await this.teachAnswer(tx, orgId, lesson, questions),
            } as const);
      await tx.update(missedQuestions).set(learned).where(chosen);
    });
  }

  async unanswerable(orgId: string, query: PageQuery): Promise<Page<UnanswerableQuestion>> {
    const pages = paging<MissedRow>(query, {
      by: [missedQuestions.id],
      direction: 'desc',
      of: ({ id }) => [id],
    });
    const rows = await this.database.db
      .select()
      .from(missedQuestions)
      .where(
        and(eq(missedQuestions.orgId, orgId), eq(missedQuestions.status, 'no_answer'), pages.after),
      )
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    return pages.page(rows, ({ id, text }) => ({ id, text }));
  }

  /** Takes back a "no answer": the question returns to the missed ones. */
  reconsider(orgId: string, id: string): Promise<void> {
    return this.answers.teach(orgId, async (tx) => {
      const rows = await tx
        .update(missedQuestions)
        .set({ status: 'open' })
        .where(and(ownRecord(missedQuestions, orgId, id), eq(missedQuestions.status, 'no_answer')))
        .returning();
      found(rows[0], 'Question');
    });
  }

  @OnEvent(CustomerErased)
  async forget(tx: Tx, { orgId, customerId }: CustomerErased): Promise<void> {
    const rows = await tx.delete(missedQuestions).where(askedBy(tx, customerId)).returning();
    if (rows.every(({ status }) => status === 'open')) return;
    await this.answers.beginTeaching(tx, orgId);
    for (const { status, answerId, text } of rows) {
      if (status !== 'taught' || !answerId) continue;
      const askedByOthers = and(
        eq(missedQuestions.answerId, answerId),
        eq(missedQuestions.text, text),
      );
      if (await tx.$count(missedQuestions, askedByOthers)) continue;
      const answer = await this.answers.get(tx, orgId, answerId);
      const title = answer.title === text ? BLANK : answer.title;
      const others = answer.questions.filter((question) => question !== text);
      await this.answers.update(tx, orgId, answerId, {
        title,
        questions: others.length ? others : [title],
      });
    }
  }

  @OnEvent(CustomerExported)
  async addToExport(tx: Tx, { customerId, sections }: CustomerExported): Promise<void> {
    const { text, status, askedAt } = missedQuestions;
    sections.botQuestions = await tx
      .select({ text, status, askedAt })
      .from(missedQuestions)
      .where(askedBy(tx, customerId));
  }

  private async teachAnswer(
    tx: Tx,
    orgId: string,
    lesson: BotLesson,
    asked: string[],
  ): Promise<string> {
    if (lesson.kind === 'create') {
      const questions = asked.slice(0, MAX_QUESTIONS_PER_ANSWER);
      const input = checkInput(NewBotAnswer, {
        title: lesson.title,
        answer: lesson.answer,
        questions,
      });
      return only(await this.answers.insert(tx, orgId, [input])).id;
    }
    if (!lesson.answerId) throw invalidField('answerId', 'required', 'This is required');
    const answer = await this.answers.get(tx, orgId, lesson.answerId);
    const questions = [...new Set([...answer.questions, ...asked])];
    checkInput(NewBotAnswer, { ...answer, questions });
    return (await this.answers.update(tx, orgId, answer.id, { questions })).id;
  }
}

const askedBy = (tx: Tx, customerId: string): SQL =>
  inArray(
    missedQuestions.conversationId,
    tx
      .select({ id: conversations.id })
      .from(conversations)
      .where(eq(conversations.customerId, customerId)),
  );
