import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Settings } from '../config/settings';
import type { Db } from '../database/database';
import { Job, Jobs, OnJob } from '../jobs/jobs';
import { Lane } from '../jobs/lanes';
import { Terminal } from '../terminal';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
}

const SendMail = new Job<Mail>('mail.send', 12);
const SENDS_AT_ONCE = 4;

/** The server's own mail, such as codes and alerts. With no SMTP_URL it goes to the terminal. */
@Injectable()
export class Mailer {
  private readonly transport?: ReturnType<typeof createTransport>;
  private readonly lane = new Lane(SENDS_AT_ONCE);

  constructor(
    private readonly settings: Settings,
    private readonly terminal: Terminal,
    private readonly jobs: Jobs,
  ) {
    if (settings.SMTP_URL) this.transport = createTransport(settings.SMTP_URL);
  }

  /** Sends after the transaction commits, with retries. */
  enqueue(db: Db, mail: Mail): Promise<void> {
    return this.jobs.enqueue(db, SendMail, mail);
  }

  @OnJob(SendMail)
  sendQueued(mail: Mail): Promise<void> {
    const { lane } = this;
    return lane.isFull
      ? this.jobs.comeBackTo(lane, SendMail, mail)
      : lane.run(() => this.send(mail));
  }

  async send(mail: Mail): Promise<void> {
    if (!this.transport) {
      const printable = `Mail to ${mail.to}: ${mail.subject}\n${mail.text}`;
      return this.terminal.print(printable.replace(/[^\P{Cc}\n]/gu, '').replace(/\n/g, '\n  | '));
    }
    const { MAIL_FROM, publicUrl } = this.settings;
    await this.transport.sendMail({
      ...mail,
      from: MAIL_FROM ?? `Contact Center <no-reply@${new URL(publicUrl).hostname}>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  }
}
