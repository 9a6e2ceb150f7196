import { wordNotification } from '@contact-center/contract/notification-wording';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  TOPIC_OF,
  type AppNotification,
  type NotificationSettings,
} from '@contact-center/contract/notifications';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { employees } from '../organization/organization.tables';
import { Clock, SECOND } from '../platform/clock';
import { Settings } from '../platform/config/settings';
import { Database, type Tx } from '../platform/database/database';
import { Every } from '../platform/jobs/timers';
import { Mailer } from '../platform/mail/mailer';
import { groupBy } from './group-by';
import { notifications } from './notifications.tables';
import { toNotification, toSettings, withRecipientSettings } from './notifications.views';

const BATCH = 5000;
const LISTED = 20;

const WORDING = {
  en: {
    many: (count: number) => `${count} notifications are waiting for you`,
    footer: 'Choose which of these you get by e-mail:',
  },
  zh: {
    many: (count: number) => `你有 ${count} 条未读通知`,
    footer: '选择哪些通知通过邮件发送：',
  },
};

/** There is no push vendor, so what stays unseen goes out by e-mail, several to a message. */
@Injectable()
export class UnseenMail {
  constructor(
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  @Every(20 * SECOND)
  async sweep(): Promise<void> {
    let taken;
    do taken = await this.database.transaction((tx) => this.mailBatch(tx));
    while (taken === BATCH);
  }

  private async mailBatch(tx: Tx): Promise<number> {
    const minutes = sql`coalesce((${withRecipientSettings.chosen} ->> 'emailAfterMinutes')::int,
      ${DEFAULT_NOTIFICATION_SETTINGS.emailAfterMinutes})`;
    const due = tx
      .select({ id: notifications.id })
      .from(notifications)
      .where(
        and(
          isNotNull(notifications.unmailedSince),
          sql`unmailed_since + ${minutes} * interval '1 minute' <= ${this.clock.now()}`,
        ),
      )
      .limit(BATCH)
      .for('update', { skipLocked: true });
    const rows = await tx
      .update(notifications)
      .set({ unmailedSince: null })
      .where(inArray(notifications.id, due))
      .returning(withRecipientSettings);

    const wanted = rows.filter((row) => toSettings(row.chosen).emails.includes(TOPIC_OF[row.kind]));
    for (const [employeeId, own] of groupBy(wanted, (row) => row.employeeId)) {
      const [recipient] = await tx
        .select({ to: employees.email })
        .from(employees)
        .where(and(eq(employees.id, employeeId), eq(employees.active, true)));
      const mail = this.compose(own.map(toNotification), toSettings(own[0].chosen));
      if (recipient) await this.mailer.enqueue(tx, { ...recipient, ...mail });
    }
    return rows.length;
  }

  private compose(unseen: AppNotification[], { language, previews }: NotificationSettings) {
    const { publicUrl } = this.settings;
    const { many, footer } = WORDING[language];
    const worded = unseen.slice(0, LISTED).map((notification) => {
      const { title, body } = wordNotification(notification, language);
      return [title, previews && body, publicUrl + notification.path].filter(Boolean);
    });
    return {
      subject: unseen.length > 1 ? many(unseen.length) : excerpt(String(worded[0]?.[0])),
      text: [...worded, [footer, `${publicUrl}/notifications/settings`]]
        .map((lines) => lines.join('\n'))
        .join('\n\n'),
    };
  }
}
