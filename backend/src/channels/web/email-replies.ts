import type { VisitorProfile } from '@contact-center/contract/visitor-chat';
import type { EmailCodeRequest } from '@contact-center/contract/widget';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import { ConversationStore } from '../../conversations/conversation-store';
import { MessageAwaitsDelivery } from '../../conversations/conversations.events';
import { messages } from '../../conversations/conversations.tables';
import { MailRequested } from '../../conversations/customer-mail.events';
import { MessageLog } from '../../conversations/message-log';
import { organizations } from '../../organization/organization.tables';
import { Clock, MINUTE } from '../../platform/clock';
import { Database, only, perConnection, type Tx } from '../../platform/database/database';
import { conflict, invalidField } from '../../platform/errors';
import { Events, OnEvent } from '../../platform/events/events';
import { Job, Jobs, OnJob } from '../../platform/jobs/jobs';
import { sameSecret, Secrets } from '../../platform/secrets';
import { ChannelDirectory } from '../channel-directory';
import { mailWording } from './mail-wording';
import type { Visitor } from './visitor-access';
import { VisitorProfiles } from './visitor-profiles';
import { toProfile } from './visitor.views';
import { visitors, type VisitorRow } from './visitors.tables';
import { isVisitorChannel } from './web.adapters';

const MailUnread = new Job<{ conversationId: string }>('visitor.mail-unread');

const findVisitor = perConnection((db) =>
  db
    .select()
    .from(visitors)
    .where(eq(visitors.identityId, sql.placeholder('identityId')))
    .prepare('visitor_to_mail'),
);

const CODE_LIFE = 10 * MINUTE;
const CODE_ATTEMPTS = 5;
/** A visitor who has not read a reply by then has left. */
const UNREAD_FOR = 3 * MINUTE;

/** Mails unread replies, only ever to an address that the visitor has proved to be theirs. */
@Injectable()
export class EmailReplies {
  constructor(
    private readonly database: Database,
    private readonly profiles: VisitorProfiles,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly directory: ChannelDirectory,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  sendCode(visitor: Visitor, { email, language }: EmailCodeRequest): Promise<void> {
    const { orgId } = visitor.channel;
    return this.database.transaction(async (tx) => {
      const { identity } = await this.profiles.lock(tx, visitor);
      const [conversation] = await this.store.latestOf(tx, identity.id);
      if (!conversation) throw conflict('no_conversation', 'Write a message first');
      const code = String(randomInt(1e6)).padStart(6, '0');
      const expiresAt = this.clock.in(CODE_LIFE).getTime();
      const pendingCode = { email, hash: this.hash(code), expiresAt, attempts: 0 };
      await this.update(tx, identity.id, { pendingCode });
      const text = mailWording(language).code(await this.companyName(tx, orgId), code);
      const thread = { kind: 'conversation', id: conversation.id } as const;
      const mail = { orgId, thread, ref: randomUUID(), to: email, subject: text, text };
      await this.events.emit(tx, new MailRequested({ ...mail, automatic: true }));
    });
  }

  async confirm(visitor: Visitor, code: string): Promise<VisitorProfile> {
    // A wrong code is refused after the commit, so that the attempt counts.
    const confirmed = await this.database.transaction(async (tx) => {
      const { identityId, pendingCode: pending } = (await this.profiles.lock(tx, visitor)).row;
      if (!pending || pending.expiresAt < +this.clock.now() || pending.attempts >= CODE_ATTEMPTS) {
        return undefined;
      }
      if (!sameSecret(this.hash(code), pending.hash)) {
        const pendingCode = { ...pending, attempts: pending.attempts + 1 };
        return void (await this.update(tx, identityId, { pendingCode }));
      }
      await this.profiles.lock(tx, visitor, { email: pending.email });
      return this.update(tx, identityId, { emailConfirmed: true, pendingCode: null });
    });
    if (!confirmed) throw invalidField('code', 'wrong_code', 'That code is wrong or has expired');
    return toProfile(visitor, confirmed);
  }

  @OnEvent(MessageAwaitsDelivery)
  async watch(tx: Tx, { conversation, message }: MessageAwaitsDelivery): Promise<void> {
    if (message.sender !== 'agent' || !isVisitorChannel(conversation.channelType)) return;
    if (!(await this.confirmedVisitor(tx, conversation.identityId))) return;
    const conversationId = conversation.id;
    const options = { runAt: this.clock.in(UNREAD_FOR), key: `mail-unread ${conversationId}` };
    await this.jobs.enqueue(tx, MailUnread, { conversationId }, options);
  }

  @OnJob(MailUnread)
  mailUnread({ conversationId }: (typeof MailUnread)['payload']): Promise<void> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, conversationId);
      const visitor = conversation && (await this.confirmedVisitor(tx, conversation.identityId));
      if (!conversation || !visitor?.email) return;
      const mailedSeq = visitor.mailedConversationId === conversationId ? visitor.mailedSeq : 0;
      const unread = await this.unreadReplies(tx, conversationId, mailedSeq);
      const last = unread.at(-1);
      if (!last) return;

      const { orgId, identityId, language } = conversation;
      const wording = mailWording(language);
      const canAnswer = (await this.directory.live({ type: 'email', orgId }, tx)).length > 0;
      const replies = unread.map(({ authorName, body }) => `${authorName}:\n${body}`);
      await this.update(tx, identityId, {
        mailedConversationId: conversationId,
        mailedSeq: last.seq,
      });
      await this.events.emit(
        tx,
        new MailRequested({
          orgId,
          thread: { kind: 'conversation', id: conversationId },
          ref: last.id,
          to: visitor.email,
          subject: wording.unreadSubject(await this.companyName(tx, orgId)),
          text: [...replies, ...(canAnswer ? [wording.unreadFooter] : [])].join('\n\n'),
          fileIds: unread.flatMap(({ attachments }) => attachments.map(({ id }) => id)),
          automatic: false,
        }),
      );
    });
  }

  private unreadReplies(tx: Tx, conversationId: string, afterSeq: number) {
    const isUnreadReply = and(
      eq(messages.conversationId, conversationId),
      gt(messages.seq, afterSeq),
      eq(messages.sender, 'agent'),
      eq(messages.private, false),
      inArray(messages.deliveryState, ['sent', 'delivered']),
    );
    return this.log.select(tx, isUnreadReply).orderBy(messages.seq);
  }

  private async confirmedVisitor(tx: Tx, identityId: string): Promise<VisitorRow | undefined> {
    const [row] = await findVisitor(tx).execute({ identityId });
    return row?.emailConfirmed ? row : undefined;
  }

  private async update(tx: Tx, identityId: string, changes: Partial<VisitorRow>) {
    const own = eq(visitors.identityId, identityId);
    return only(await tx.update(visitors).set(changes).where(own).returning());
  }

  private async companyName(tx: Tx, orgId: string): Promise<string> {
    return only(await tx.select().from(organizations).where(eq(organizations.id, orgId))).name;
  }

  private hash(code: string): string {
    return this.secrets.sign('visitor code', code);
  }
}
