import { renderSavedReply } from '@contact-center/contract/saved-replies';
import type { SuggestionPage } from '@contact-center/contract/suggestions';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { Brains } from '../bot/brains';
import { asksForPerson } from '../bot/dialogue/person-request';
import { smallTalkOf } from '../bot/dialogue/small-talk';
import { jaccard, wordsOf } from '../bot/engine/words';
import { Matcher } from '../bot/matcher';
import { OwnModel } from '../bot/own-model/own-model';
import { within } from '../bot/within';
import { SavedReplies } from '../conversations/saved-replies/saved-replies.service';
import { organizations } from '../organization/organization.tables';
import type { Actor } from '../platform/access/policy';
import { SECOND } from '../platform/clock';
import { Database, only } from '../platform/database/database';
import { type Candidate, choose } from './engine/choose';
import { contextOf, type Line, read, unanswered } from './engine/exchanges';
import { matchTopics } from './engine/topic-match';
import { SAME_REPLY, vote } from './engine/vote';
import { Feedback } from './feedback.service';
import { PastReplies } from './past-replies';
import type { Subject } from './subjects';

/** An agent checks the draft, so an answer may be less sure than one that the bot would send. */
const LEAST_CONFIDENCE = 0.2;
const SAVED_REPLIES_CONSIDERED = 3;
/** Shared words say less than a trained match does. */
const SAVED_REPLY_WEIGHT = 0.7;
const ALREADY_GIVEN_BY_BOT = 0.3;

@Injectable()
export class Suggestions {
  constructor(
    private readonly database: Database,
    private readonly brains: Brains,
    private readonly matcher: Matcher,
    private readonly savedReplies: SavedReplies,
    private readonly pastReplies: PastReplies,
    private readonly feedback: Feedback,
    private readonly ownModel: OwnModel,
  ) {}

  async offer(actor: Actor, subject: Subject): Promise<SuggestionPage> {
    const chosen = await this.best(actor, subject);
    if (unanswered(subject.lines).length > 0) await this.feedback.offer(actor, subject.id, chosen);
    return {
      items: chosen.map(({ text, source, title }) => ({ text, source, title })),
      nextCursor: null,
      canAssist: this.ownModel.chats,
    };
  }

  /** For the customer's latest messages, until an agent has sent one of them. */
  async best(actor: Actor, subject: Subject): Promise<Candidate[]> {
    const end = subject.lines.findLastIndex(({ from }) => from === 'customer') + 1;
    if (end === 0) return [];
    const lines = subject.lines.slice(0, end);
    const question = openQuestion(lines);
    const [answers, saved, neighbours] = await Promise.all([
      this.fromAnswers(actor, subject, question),
      this.fromSavedReplies(actor, subject, question),
      this.pastReplies.nearest(actor, contextOf(lines.map(read)), subject.id),
    ]);
    const published = [...answers, ...saved];
    const past = vote(
      neighbours,
      lines,
      published.map(({ text }) => text),
    ).map(({ text, wording, score }): Candidate => {
      const key = createHash('sha256').update(wording).digest('base64url').slice(0, 22);
      return { text, source: 'past_reply', title: null, key, score };
    });
    // An agent who once sent a saved reply has not made a second suggestion of it.
    const candidates = [...published, ...past.filter(({ text }) => !published.some(sameAs(text)))];
    const sent = subject.lines.slice(end).filter(({ from }) => from === 'agent');
    if (sent.some(({ text }) => candidates.some(sameAs(text)))) return [];
    return choose(
      candidates,
      await this.feedback.talliesOf(
        actor.orgId,
        candidates.map(({ key }) => key),
      ),
    );
  }

  private async fromAnswers(
    actor: Actor,
    subject: Subject,
    question: string,
  ): Promise<Candidate[]> {
    const brain = await within(SECOND, this.brains.of(actor.orgId, SECOND / 4));
    const matches = brain && question ? await this.matcher.match(brain, question) : [];
    return matches.flatMap(({ id, confidence }) => {
      const answer = brain?.answers.get(id);
      if (!answer || confidence < LEAST_CONFIDENCE) return [];
      const text = (
        answer.translations.find(({ language }) => language === subject.language) ?? answer
      ).answer;
      const given = subject.lines.some((line) => line.from === 'bot' && line.text === text);
      const score = confidence * (given ? ALREADY_GIVEN_BY_BOT : 1);
      return { text, source: 'bot_answer', title: answer.title, key: id, score };
    });
  }

  private async fromSavedReplies(
    actor: Actor,
    subject: Subject,
    question: string,
  ): Promise<Candidate[]> {
    const replies = await this.savedReplies.list(actor);
    const fitting = matchTopics(
      question,
      replies,
      ({ shortcut, body }) => `${shortcut} ${body.replace(/\{.{1,20}?\}/g, '')}`,
    );
    if (fitting.length === 0) return [];
    const organization = only(
      await this.database.db
        .select({ name: organizations.name })
        .from(organizations)
        .where(eq(organizations.id, actor.orgId)),
    );
    const names = {
      customerName: subject.customerName,
      agentName: actor.name,
      organizationName: organization.name,
    };
    return fitting.slice(0, SAVED_REPLIES_CONSIDERED).map(({ item, fit }) => ({
      text: renderSavedReply(item.body, names),
      source: 'saved_reply',
      title: item.shortcut,
      key: item.id,
      score: fit * SAVED_REPLY_WEIGHT,
    }));
  }
}

function sameAs(text: string) {
  const words = new Set(wordsOf(text));
  return (other: { text: string }) => jaccard(words, new Set(wordsOf(other.text))) >= SAME_REPLY;
}

/** After "talk to a person" or "thanks", the question is the one before it. */
function openQuestion(lines: Line[]): string {
  const asked = unanswered(lines).filter(({ text }) => !smallTalkOf(text));
  const latest = asked.findLast(({ text }) => !asksForPerson(text)) ?? asked.at(-1);
  if (!latest) return '';
  const end = lines.indexOf(latest) + 1;
  const start = lines.slice(0, end).findLastIndex(({ from }) => from !== 'customer') + 1;
  return lines
    .slice(start, end)
    .filter((line) => asked.includes(line))
    .map(({ text }) => text)
    .join('\n');
}
