import type {
  AnswerOverlap,
  BotSettings,
  BotSettingsChanges,
  BotTrialResult,
} from '@contact-center/contract/bot';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../platform/database/database';
import { botSettings } from '../bot.tables';
import { Brains } from '../brains';
import { decide } from '../dialogue/decide';
import { Matcher } from '../matcher';
import { Answers } from './answers.service';

/** What an admin sets and tries out, apart from the answers themselves. */
@Injectable()
export class BotConsole {
  constructor(
    private readonly database: Database,
    private readonly answers: Answers,
    private readonly brains: Brains,
    private readonly matcher: Matcher,
  ) {}

  async settings(orgId: string): Promise<BotSettings> {
    const [row] = await this.database.db
      .select()
      .from(botSettings)
      .where(eq(botSettings.orgId, orgId));
    return { name: row?.name ?? null, greeting: row?.greeting ?? null };
  }

  async changeSettings(orgId: string, changes: BotSettingsChanges): Promise<BotSettings> {
    const values = { ...changes, orgId };
    await this.answers.teach(orgId, (tx) =>
      tx
        .insert(botSettings)
        .values(values)
        .onConflictDoUpdate({ target: botSettings.orgId, set: values }),
    );
    return this.settings(orgId);
  }

  /** What the bot would do with a first message. Nothing is stored. */
  async tryOut(orgId: string, text: string): Promise<BotTrialResult> {
    const knowledge = await this.matcher.knowledgeFor(await this.brains.of(orgId), [text]);
    const { replies, outcome } = decide({}, { texts: [text] }, knowledge);
    return {
      matches: knowledge.match(text).map(({ id, confidence }) => {
        const answer = knowledge.answers.get(id);
        return { answerId: answer?.id ?? null, title: answer?.title ?? null, confidence };
      }),
      replies,
      handoffReason: outcome.kind === 'handoff' ? outcome.handoff.reason : null,
    };
  }

  async overlaps(orgId: string): Promise<AnswerOverlap[]> {
    const { answers, learned } = await this.brains.of(orgId);
    return learned.model.overlaps.flatMap(({ id, otherId, example }) => {
      const other = answers.has(id) && answers.get(otherId);
      return other ? { answerId: id, otherId, otherTitle: other.title, question: example } : [];
    });
  }
}
