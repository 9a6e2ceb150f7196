import { Injectable } from '@nestjs/common';
import { eq, type SQL } from 'drizzle-orm';
import { messages, type MessageRow } from '../conversations/conversations.tables';
import { MessageLog } from '../conversations/message-log';
import type { Tx } from '../platform/database/database';

type Changes = Partial<Pick<MessageRow, 'body' | 'attachments' | 'extras'>>;

@Injectable()
export class MessageEdits {
  constructor(private readonly log: MessageLog) {}

  /** Changes each matching message under its lock, merging `extras`. Null leaves one as it is. */
  async apply(
    tx: Tx,
    where: SQL | undefined,
    edit: (message: MessageRow) => Changes | null | Promise<Changes | null>,
  ): Promise<MessageRow[]> {
    const changed: MessageRow[] = [];
    const found = await this.log.select(tx, where).orderBy(messages.id).for('no key update');
    for (const message of found) {
      const changes = await edit(message);
      if (!changes) continue;
      const extras = { ...message.extras, ...changes.extras };
      changed.push(
        ...(await this.log.change(tx, eq(messages.id, message.id), { ...changes, extras })),
      );
    }
    return changed;
  }
}
