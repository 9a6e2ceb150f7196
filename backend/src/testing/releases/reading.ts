import { withConnection } from '../../platform/database/connection';
import type { TestClient } from '../test-client';

/** Sealed in each kept company, as a LINE channel's secret. */
export const CHANNEL_SECRET = 'a-kept-channel-secret';

export function countRows(databaseUrl: string): Promise<Record<string, number>> {
  return withConnection(databaseUrl, async (client) => {
    const { rows: tables } = await client.query(
      "select tablename from pg_tables where schemaname = 'public' order by 1",
    );
    const counts = {};
    for (const { tablename } of tables) {
      const { rowCount } = await client.query(`select from "${tablename}"`);
      if (rowCount) counts[tablename] = rowCount;
    }
    return counts;
  });
}

/** What an admin sees of the company. Only add to it: earlier releases recorded its answers. */
export async function readCompany(admin: TestClient, { conversationId, ticketId }) {
  const ids = async (path: string) => (await admin.list(path)).map(({ id }) => id).sort();
  const download = async ({ name, url }) => [name, await (await fetch(admin.url + url)).text()];
  const messages = await admin.list(`/conversations/${conversationId}/messages`);
  const { number, title, description, status, priority, assigneeId, fields } = await admin.get(
    `/tickets/${ticketId}`,
  );
  return {
    conversations: await ids('/conversations?limit=100'),
    closedConversations: await ids('/conversations?view=closed'),
    customers: await ids('/customers?limit=100'),
    tickets: await ids('/tickets?limit=100'),
    botAnswers: await ids('/bot/answers?limit=100'),
    thread: messages.map(({ seq, sender, body, sentAt }) => [seq, sender, body, sentAt]),
    attachments: await Promise.all(messages.flatMap((one) => one.attachments ?? []).map(download)),
    ticket: { number, title, description, status, priority, assigneeId, fields },
    ticketEvents: await ids(`/tickets/${ticketId}/events`),
    searches: {
      messages: await ids('/conversations?q=ridge'),
      chineseMessages: await ids(`/conversations?q=${encodeURIComponent('尺码')}`),
      tickets: await ids('/tickets?q=kettle'),
      chineseTickets: await ids(`/tickets?q=${encodeURIComponent('退款')}`),
      customers: await ids('/customers?q=noor'),
    },
  };
}
