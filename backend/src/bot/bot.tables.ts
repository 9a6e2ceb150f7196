import type { AnswerTranslation, BotAction } from '@contact-center/contract/bot';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { conversations } from '../conversations/conversations.tables';
import { orgReference } from '../organization/organization.tables';
import { instant, primaryId } from '../platform/database/columns';
import type { Memory } from './dialogue/turn';

const conversationReference = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const botAnswers = pgTable(
  'bot_answers',
  {
    id: primaryId(),
    orgId: orgReference(),
    title: text().notNull(),
    questions: text().array().notNull(),
    answer: text().notNull(),
    translations: jsonb().$type<AnswerTranslation[]>().notNull().default([]),
    followUpIds: uuid().array().notNull().default([]),
    action: jsonb().$type<BotAction>(),
    updatedAt: instant().notNull(),
  },
  (table) => [index('bot_answers_org').on(table.orgId, table.id)],
);

export const botSettings = pgTable('bot_settings', {
  orgId: orgReference().primaryKey(),
  name: text(),
  greeting: text(),
});

export const botMemories = pgTable('bot_memories', {
  conversationId: conversationReference().primaryKey(),
  /** The last customer message that the bot has dealt with, and when that was sent. */
  handledSeq: integer().notNull(),
  handledAt: instant().notNull(),
  memory: jsonb().$type<Memory>().notNull(),
});

/** A taught row stays, so that erasing its customer can take the question out of the answer. */
export const missedQuestions = pgTable(
  'bot_missed_questions',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    conversationId: conversationReference(),
    text: text().notNull(),
    status: text({ enum: ['open', 'taught', 'no_answer'] })
      .notNull()
      .default('open'),
    /** While open, the answer that did not help; once taught, the answer that has the question. */
    answerId: uuid().references(() => botAnswers.id, { onDelete: 'set null' }),
    askedAt: instant().notNull(),
  },
  (table) => [
    index('bot_missed_status').on(table.orgId, table.status, table.id),
    index('bot_missed_conversation').on(table.conversationId),
    index('bot_missed_answer').on(table.answerId),
  ],
);

export type AnswerRow = typeof botAnswers.$inferSelect;
export type MissedRow = typeof missedQuestions.$inferSelect;
