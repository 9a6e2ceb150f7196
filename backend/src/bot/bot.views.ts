import type { BotAnswer } from '@contact-center/contract/bot';
import type { AnswerRow } from './bot.tables';

export function toAnswer({ orgId, updatedAt, ...answer }: AnswerRow): BotAnswer {
  return { ...answer, updatedAt: updatedAt.toISOString() };
}
