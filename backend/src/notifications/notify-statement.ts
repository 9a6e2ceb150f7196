import { sql } from 'drizzle-orm';
import { perConnection } from '../platform/database/database';
import { notifications } from './notifications.tables';
import { withRecipientSettings } from './notifications.views';

const given = (name: string, type: string) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/** Stores one notice for all its `recipients`. A row of values for each would be slow to build. */
export const notifyEach = perConnection((db) => {
  const at = given('at', 'timestamptz');
  const { id, employeeId, chosen } = withRecipientSettings;
  return db
    .insert(notifications)
    .select(
      // In the order of the table's columns.
      sql`select id, ${given('orgId', 'uuid')}, "employeeId", ${given('customerId', 'uuid')},
        ${given('kind', 'text')}, ${given('params', 'jsonb')}, ${given('path', 'text')}, ${at}, null, ${at}
      from jsonb_to_recordset(${given('recipients', 'jsonb')}) recipients(id uuid, "employeeId" uuid)`,
    )
    .onConflictDoUpdate({
      target: [notifications.path, notifications.kind, notifications.employeeId],
      set: {
        params: sql`excluded.params`,
        at: sql`excluded.at`,
        seenAt: null,
        // A run of replies neither puts its e-mail off nor sends one for each.
        unmailedSince: sql`case
          when notifications.seen_at is null and notifications.at > excluded.at - interval '1 hour'
          then notifications.unmailed_since else excluded.at end`,
      },
    })
    .returning({ id, employeeId, chosen })
    .prepare('notify_each');
});
