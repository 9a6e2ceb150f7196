import { hasRole } from '@contact-center/contract/organization';
import {
  MAX_SAVED_REPLIES,
  type NewSavedReply,
  type SavedReply,
  type SavedReplyChanges,
} from '@contact-center/contract/saved-replies';
import { Injectable } from '@nestjs/common';
import { and, eq, or } from 'drizzle-orm';
import type { Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { Database, only, violates } from '../../platform/database/database';
import { forbidden, found, invalid, invalidField } from '../../platform/errors';
import { savedReplies, type SavedReplyRow } from './saved-replies.tables';

const usableBy = (actor: Actor) =>
  and(
    eq(savedReplies.orgId, actor.orgId),
    or(eq(savedReplies.shared, true), eq(savedReplies.authorId, actor.id)),
  );

/** Everyone keeps their own saved replies; supervisors and admins also keep the shared ones. */
@Injectable()
export class SavedReplies {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async list(actor: Actor): Promise<SavedReply[]> {
    const rows = await this.database.db
      .select()
      .from(savedReplies)
      .where(usableBy(actor))
      .orderBy(savedReplies.shortcut);
    return rows.map(toSavedReply);
  }

  async create(actor: Actor, input: NewSavedReply): Promise<SavedReply> {
    const { db } = this.database;
    const shared = input.shared ?? hasRole(actor.role, 'supervisor');
    mustBeAbleToKeep(actor, shared);
    if ((await db.$count(savedReplies, usableBy(actor))) >= MAX_SAVED_REPLIES) {
      throw invalid(
        'too_many_saved_replies',
        `At most ${MAX_SAVED_REPLIES} saved replies are allowed`,
        { max: MAX_SAVED_REPLIES },
      );
    }
    const values = { ...input, shared, orgId: actor.orgId, ...this.stampOf(actor) };
    return saved(db.insert(savedReplies).values(values).returning());
  }

  async change(actor: Actor, id: string, changes: SavedReplyChanges): Promise<SavedReply> {
    await this.mustOwn(actor, id);
    mustBeAbleToKeep(actor, changes.shared);
    return saved(
      this.database.db
        .update(savedReplies)
        .set({ ...changes, ...this.stampOf(actor) })
        .where(eq(savedReplies.id, id))
        .returning(),
    );
  }

  async remove(actor: Actor, id: string): Promise<void> {
    await this.mustOwn(actor, id);
    await this.database.db.delete(savedReplies).where(eq(savedReplies.id, id));
  }

  private async mustOwn(actor: Actor, id: string): Promise<void> {
    const where = and(usableBy(actor), eq(savedReplies.id, id));
    const [row] = await this.database.db.select().from(savedReplies).where(where);
    mustBeAbleToKeep(actor, found(row, 'Saved reply').shared);
  }

  private stampOf(actor: Actor) {
    return { authorId: actor.id, updatedAt: this.clock.now() };
  }
}

function mustBeAbleToKeep(actor: Actor, shared = false): void {
  if (shared && !hasRole(actor.role, 'supervisor')) {
    throw forbidden('shared_reply', 'Only supervisors and admins change shared replies');
  }
}

async function saved(write: PromiseLike<SavedReplyRow[]>): Promise<SavedReply> {
  try {
    return toSavedReply(only(await write));
  } catch (error) {
    if (!violates(error, 'saved_replies_shared') && !violates(error, 'saved_replies_own'))
      throw error;
    throw invalidField('shortcut', 'shortcut_taken', 'Another saved reply has this shortcut');
  }
}

function toSavedReply({ orgId: _orgId, updatedAt, ...row }: SavedReplyRow): SavedReply {
  return { ...row, updatedAt: updatedAt.toISOString() };
}
