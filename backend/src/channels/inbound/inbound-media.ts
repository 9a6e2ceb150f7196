import type { MessageExtras } from '@contact-center/contract/messages';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { messages, type MessageRow } from '../../conversations/conversations.tables';
import { Database, type Tx } from '../../platform/database/database';
import { Refusal } from '../../platform/errors';
import { Files, type StoredFile } from '../../platform/files/files.service';
import { Job, Jobs, OnJob, type JobAttempt } from '../../platform/jobs/jobs';
import { Lanes } from '../../platform/jobs/lanes';
import { ChannelError } from '../adapter/channel-error';
import type { InboundFile } from '../adapter/events';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import { ChannelRegistry } from '../channel-registry';
import type { ChannelRow } from '../channels.tables';
import { MessageEdits } from '../message-edits';

type RemoteFile = Extract<InboundFile, { ref: string }>;

const CopyMedia = new Job<{ channelId: string; messageId: string; files: RemoteFile[] }>(
  'channel.copy-media',
  8,
);
const COPIES_PER_CHANNEL = 4;

export interface PreparedMedia {
  attachments: StoredFile[];
  media: MessageExtras['media'];
  /** Runs in the message's transaction, if there are files at all. */
  keep?: (tx: Tx, message: MessageRow) => Promise<void>;
}

function nameFor(contentType = 'file'): string {
  const [kind = 'file', format] = contentType.split(/[/;+]/);
  return format && /^\w{2,5}$/.test(format) ? `${kind}.${format}` : 'file';
}

/** Copies customers' files here, since providers' links expire. */
@Injectable()
export class InboundMedia {
  private readonly lanes = new Lanes(COPIES_PER_CHANNEL);

  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly health: ChannelHealth,
    private readonly edits: MessageEdits,
    private readonly files: Files,
    private readonly jobs: Jobs,
  ) {}

  /** Stores the files that came as bytes; the others wait for a job, after the acknowledgement. */
  async prepare(channel: ChannelRow, inbound: InboundFile[]): Promise<PreparedMedia> {
    if (inbound.length === 0) return { attachments: [], media: undefined };
    const files = inbound.filter((file) => file.ref !== undefined);
    const attachments: StoredFile[] = [];
    for (const { content, ...file } of inbound) {
      if (content) attachments.push(...(await this.store(channel, file, [content])));
    }
    const failed = inbound.length - files.length - attachments.length;
    return {
      attachments,
      media: files.length + failed > 0 ? { pending: files.length, failed } : undefined,
      keep: async (tx, { id: messageId }) => {
        await this.attach(tx, channel, attachments);
        if (files.length === 0) return;
        await this.jobs.enqueue(tx, CopyMedia, { channelId: channel.id, messageId, files });
      },
    };
  }

  @OnJob(CopyMedia)
  async copy(job: (typeof CopyMedia)['payload'], { isLast }: JobAttempt): Promise<void> {
    const channel = await this.directory.find(job.channelId);
    if (!channel) return;
    const lane = this.lanes.of(channel.id);
    if (lane.isFull) return this.jobs.comeBackTo(lane, CopyMedia, job);
    const copied: StoredFile[] = [];
    await lane.run(async () => {
      for (const file of job.files) copied.push(...(await this.fetch(channel, file, isLast)));
    });
    await this.database.transaction((tx) =>
      this.edits.apply(tx, eq(messages.id, job.messageId), async ({ attachments, extras }) => {
        if (!extras.media?.pending) return null;
        await this.attach(tx, channel, copied);
        const failed = extras.media.failed + job.files.length - copied.length;
        const media = failed > 0 ? { pending: 0, failed } : undefined;
        return { attachments: [...attachments, ...copied], extras: { media } };
      }),
    );
  }

  private async fetch(channel: ChannelRow, file: RemoteFile, isLast: boolean) {
    try {
      const context = this.directory.contextOf(channel);
      const media = await this.registry.of(channel)?.fetchMedia?.(file.ref, context);
      if (!media) return [];
      const { name = media.name, contentType = media.contentType } = file;
      return await this.store(channel, { name, contentType }, media.content);
    } catch (thrown) {
      const error =
        thrown instanceof ChannelError ? await this.health.failed(channel, thrown) : null;
      if (isLast || error?.kind === 'permanent') return [];
      throw thrown;
    }
  }

  /** Gives nothing for a file that is empty or too large. */
  private async store(
    channel: ChannelRow,
    { name, contentType }: Pick<InboundFile, 'name' | 'contentType'>,
    bytes: Parameters<Files['store']>[1],
  ): Promise<StoredFile[]> {
    const owner = { orgId: channel.orgId, uploader: channel.id };
    try {
      const file = { ...owner, contentType, name: name || nameFor(contentType) };
      return [await this.files.store(file, bytes)];
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  }

  private attach(tx: Tx, channel: ChannelRow, files: StoredFile[]) {
    const ids = files.map(({ id }) => id);
    return this.files.attach(tx, channel.orgId, channel.id, ids);
  }
}
