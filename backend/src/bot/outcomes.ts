import { MAX_QUESTION_LENGTH } from '@contact-center/contract/bot';
import type { Handoff } from '@contact-center/contract/conversations';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import type { ConversationRow } from '../conversations/conversations.tables';
import { Lifecycle } from '../conversations/lifecycle.service';
import { MessageLog } from '../conversations/message-log';
import { departments } from '../organization/organization.tables';
import { ownRecord } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import type { Tx } from '../platform/database/database';
import { botAnswers, missedQuestions } from './bot.tables';
import { questionOf } from './dialogue/decide';
import { LINES } from './dialogue/lines';
import type { Decision, Memory, Reply, Turn } from './dialogue/turn';
import { Records } from './records';

const shortened = (question: string) => excerpt(question, MAX_QUESTION_LENGTH);

/** Carries out what the bot decided, on a conversation that the caller has locked. */
@Injectable()
export class Outcomes {
  constructor(
    private readonly log: MessageLog,
    private readonly lifecycle: Lifecycle,
    private readonly records: Records,
    private readonly clock: Clock,
  ) {}

  async carryOut(tx: Tx, conversation: ConversationRow, decision: Decision, name: string | null) {
    const { replies, outcome, missed, memory } = decision;
    const lines = LINES[memory.language ?? 'en'];
    const say = (reply: Reply) => this.say(tx, conversation, reply, name ?? lines.name);
    for (const reply of replies) await say(reply);
    if (missed) await this.recordMissed(tx, conversation, missed);
    if (outcome.kind === 'resolve') await this.lifecycle.close(tx, conversation, null);
    if (outcome.kind === 'record') {
      const { action, question, details } = outcome;
      const departmentId = await this.existing(tx, conversation, action.departmentId);
      if (!(await this.records.create(tx, conversation, outcome, departmentId))) {
        await say({ body: lines.whatNext });
        const handoff = { reason: 'details_collected', question, details } as const;
        await this.handOff(tx, conversation, handoff, departmentId);
      } else if (action.type === 'lead') await say({ body: lines.leadCreated });
    }
    if (outcome.kind === 'handoff') {
      await this.handOff(tx, conversation, outcome.handoff, outcome.departmentId);
    }
  }

  /** The hand-off of a bot that failed, which relies on nothing that it has learned. */
  async giveUp(tx: Tx, conversation: ConversationRow, turn: Turn, memory: Memory = {}) {
    const lines = LINES[memory.language ?? turn.language ?? 'en'];
    await this.say(tx, conversation, { body: lines.whatNext }, lines.name);
    await this.handOff(tx, conversation, {
      reason: 'bot_unavailable',
      question: memory.collecting?.question ?? questionOf(turn.texts),
      details: memory.details,
    });
  }

  private say(tx: Tx, { id }: ConversationRow, { body, buttons }: Reply, authorName: string) {
    return this.log.append(tx, id, { sender: 'bot', authorName, body, extras: { buttons } });
  }

  private async handOff(
    tx: Tx,
    conversation: ConversationRow,
    handoff: Handoff,
    to?: string | null,
  ) {
    const question = handoff.question ? shortened(handoff.question) : undefined;
    const departmentId = await this.existing(tx, conversation, to);
    await this.lifecycle.handOff(tx, conversation, { ...handoff, question }, departmentId);
  }

  /** An action may name a department that has since been deleted. */
  private async existing(tx: Tx, { orgId }: ConversationRow, id?: string | null) {
    return id && (await tx.$count(departments, ownRecord(departments, orgId, id))) ? id : undefined;
  }

  private async recordMissed(
    tx: Tx,
    { id, orgId }: ConversationRow,
    { question, answerId }: NonNullable<Decision['missed']>,
  ) {
    const answered =
      answerId && (await tx.$count(botAnswers, ownRecord(botAnswers, orgId, answerId)));
    await tx.insert(missedQuestions).values({
      orgId,
      conversationId: id,
      text: shortened(question),
      answerId: answered ? answerId : null,
      askedAt: this.clock.now(),
    });
  }
}
