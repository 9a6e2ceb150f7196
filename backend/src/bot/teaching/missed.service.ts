import { MAX_MISSED_GROUP, type MissedGroup } from '@contact-center/contract/bot';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Database } from '../../platform/database/database';
import { type MissedRow, missedQuestions } from '../bot.tables';
import { Brains } from '../brains';
import { classify } from '../engine/classifier';
import { groupAlike } from '../engine/grouping';
import { fill, templateOf } from '../engine/scrub';
import { type Transcript, Transcripts } from '../transcripts';

const GROUPS_SHOWN = 50;
const CONVERSATIONS_READ_PER_GROUP = 3;
const WORTH_PROPOSING = 0.15;

/** The questions that the bot missed or did not help with, in groups for an admin to teach. */
@Injectable()
export class Missed {
  constructor(
    private readonly database: Database,
    private readonly brains: Brains,
    private readonly transcripts: Transcripts,
  ) {}

  async groups(orgId: string): Promise<MissedGroup[]> {
    const rows = await this.database.db
      .select()
      .from(missedQuestions)
      .where(and(eq(missedQuestions.orgId, orgId), eq(missedQuestions.status, 'open')))
      .orderBy(desc(missedQuestions.id))
      .limit(MAX_MISSED_GROUP);
    const byText = new Map<string, MissedRow[]>();
    for (const row of rows) byText.set(row.text, [...(byText.get(row.text) ?? []), row]);
    const askedAs = (text: string) => byText.get(text) ?? [];
    const groups = groupAlike(
      [...byText.keys()].sort((a, b) => askedAs(b).length - askedAs(a).length),
    )
      .map((questions) => ({ questions, asked: questions.flatMap(askedAs) }))
      .sort((a, b) => b.asked.length - a.asked.length)
      .slice(0, GROUPS_SHOWN);

    const { answers, learned } = await this.brains.of(orgId);
    const transcripts = await this.transcripts.of(
      groups.flatMap(({ asked }) =>
        asked.slice(0, CONVERSATIONS_READ_PER_GROUP).map((row) => row.conversationId),
      ),
    );
    return groups.map(({ questions, asked }) => {
      const failed = new Set(asked.map(({ answerId }) => answerId));
      const closest = classify(learned.model, questions[0] ?? '')
        .filter(({ id, confidence }) => confidence >= WORTH_PROPOSING && !failed.has(id))
        .flatMap(({ id }) => answers.get(id) ?? [])[0];
      return {
        ids: asked.map(({ id }) => id),
        questions,
        count: asked.length,
        unhelpful: asked.filter(({ answerId }) => answerId).length,
        lastAskedAt: new Date(
          Math.max(...asked.map(({ askedAt }) => askedAt.getTime())),
        ).toISOString(),
        closestAnswer: closest ? { id: closest.id, title: closest.title } : null,
        agentReply: asked.flatMap((row) => replyIn(transcripts.get(row.conversationId)))[0] ?? null,
      };
    });
  }
}

/** The first reply is often only a greeting, so the longest of the first few is taken. */
function replyIn(transcript: Transcript | undefined): string[] {
  const { lines = [], known = [] } = transcript ?? {};
  const textsOf = (sender: string) =>
    lines.filter(({ from }) => from === sender).map(({ text }) => text);
  return textsOf('agent')
    .slice(0, 3)
    .sort((a, b) => b.length - a.length)
    .slice(0, 1)
    .map((reply) => fill(templateOf(reply, { known, wrote: textsOf('customer') })));
}
