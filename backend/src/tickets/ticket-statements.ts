/** The statements on every ticket write. Each is built once per connection, and is one round trip. */
import { and, eq, getTableColumns, sql, type SQL, type WithSubquery } from 'drizzle-orm';
import { customers } from '../customers/customers.tables';
import { employees } from '../organization/organization.tables';
import { isListedIn } from '../platform/database/batches';
import { perConnection, type Db } from '../platform/database/database';
import { ticketEvents, ticketNumbers, tickets } from './tickets.tables';
import { ticketColumns } from './tickets.views';

/** Past this many, a ticket's further words are not indexed; a tsvector holds at most 1 MB. */
const MAX_INDEXED_WORDS = 10_000;

const value = (name: string) => sql`${sql.placeholder(name)}`;

const everyColumn = Object.fromEntries(
  Object.keys(getTableColumns(tickets)).map((name) => [name, value(name)]),
) as Record<keyof typeof tickets.$inferSelect, SQL>;

function withEvents(db: Db, name: string, row: WithSubquery, words: SQL) {
  const indexed = db.$with('indexed', {}).as(words);
  const position = sql`position`.mapWith(Number).as('position');
  const logged = db.$with('logged', { position }).as(sql`
    insert into ticket_events (id, org_id, ticket_id, client_id, kind, actor_kind, actor_id,
      actor_name, text, public, customer_id, attachments, details, delivery_state, delivery_error, at)
    select * from json_to_recordset(${value('events')}) as event (id uuid, "orgId" uuid,
      "ticketId" uuid, "clientId" uuid, kind text, "actorKind" text, "actorId" uuid,
      "actorName" text, text text, public boolean, "customerId" uuid, attachments jsonb,
      details jsonb, "deliveryState" text, "deliveryError" text, at timestamptz)
    returning position`);
  return db
    .with(row, indexed, logged)
    .select()
    .from(logged)
    .orderBy(sql`position`)
    .prepare(name);
}

export const insertTicket = perConnection((db) =>
  withEvents(
    db,
    'ticket_insert',
    db.$with('saved').as(db.insert(tickets).values(everyColumn)),
    sql`insert into ticket_search values (${value('id')}, ${value('words')})`,
  ),
);

export const updateTicket = perConnection((db) => {
  const { id, orgId, ...changeable } = everyColumn;
  const grown = sql`words || ${value('keys')}::tsvector
    || case when length(words) < ${MAX_INDEXED_WORDS} then ${value('words')}::tsvector else '' end`;
  return withEvents(
    db,
    'ticket_update',
    db.$with('saved').as(db.update(tickets).set(changeable).where(eq(tickets.id, id))),
    sql`update ticket_search set words = ${grown}
      where ticket_id = ${id} and length(${grown}) > length(words)`,
  );
});

const byId = (db: Db) =>
  db
    .select(ticketColumns)
    .from(tickets)
    .where(eq(tickets.id, value('id')));

export const findTicket = perConnection((db) => byId(db).prepare('ticket_find'));
export const lockTicket = perConnection((db) =>
  byId(db).for('no key update').prepare('ticket_lock'),
);

export const lockFreeTickets = perConnection((db) =>
  db
    .select(ticketColumns)
    .from(tickets)
    .where(isListedIn(tickets.id, 'ids'))
    .for('no key update', { skipLocked: true })
    .prepare('ticket_lock_free'),
);

const sameRequest = (table: typeof tickets | typeof ticketEvents) =>
  and(eq(table.orgId, value('orgId')), eq(table.clientId, value('clientId')));

export const findRepeatedTicket = perConnection((db) =>
  db.select(ticketColumns).from(tickets).where(sameRequest(tickets)).prepare('ticket_repeated'),
);
export const findRepeatedEvent = perConnection((db) =>
  db.select().from(ticketEvents).where(sameRequest(ticketEvents)).prepare('ticket_event_repeated'),
);

export const takeNumbers = perConnection((db) =>
  db
    .insert(ticketNumbers)
    .values({ orgId: value('orgId'), last: value('count') })
    .onConflictDoUpdate({
      target: ticketNumbers.orgId,
      set: { last: sql`ticket_numbers.last + excluded.last` },
    })
    .returning({
      last: ticketNumbers.last,
      // On its own it need not wait for the disk: the ticket's commit writes it out too.
      unflushed: sql`case when ${value('alone')} then set_config('synchronous_commit', 'off', true) end`,
    })
    .prepare('ticket_numbers'),
);

export const findEmployees = perConnection((db) =>
  db
    .select({ id: employees.id, name: employees.name, active: employees.active })
    .from(employees)
    .where(and(eq(employees.orgId, value('orgId')), sql`id = any(${value('ids')})`))
    .prepare('ticket_employees'),
);

export const findCustomer = perConnection((db) =>
  db
    .select({ name: customers.name, email: customers.email })
    .from(customers)
    .where(and(eq(customers.orgId, value('orgId')), eq(customers.id, value('id'))))
    .prepare('ticket_customer'),
);

export const findLastWriter = perConnection((db) =>
  db
    .select(ticketColumns)
    .from(tickets)
    .where(
      and(
        eq(tickets.customerId, value('customerId')),
        eq(tickets.wroteOnChannelId, value('channelId')),
        sql`status <> 'closed'`,
      ),
    )
    .orderBy(sql`wrote_at desc`)
    .limit(1)
    .prepare('ticket_last_writer'),
);
