import { sql } from 'drizzle-orm';
import { useServer } from '../testing/test-server';
import { SharedTransactions } from './shared-transactions';
import { eventsOf, note, ticketOf } from './testing/ticket-calls';
import { TicketStore } from './ticket-store';
import { SYSTEM } from './tickets.events';
import { TicketsService } from './tickets.service';

const server = useServer();

async function threeTickets() {
  const { admin } = await server.company();
  const made = await Promise.all([1, 2, 3].map(() => admin.post('/tickets', { title: 'T' })));
  return { admin, made };
}

/** Adds a tag, and gives the id of the transaction that did. */
const tag = ({ id }, name, afterwards = () => undefined, lockedId = id) =>
  server.app.get(SharedTransactions).run(id, async (tx) => {
    const ticket = await server.app.get(TicketStore).lock(tx, lockedId);
    await server.app.get(TicketsService).change(tx, ticket, SYSTEM, { addTags: [name] });
    afterwards();
    return (await tx.execute(sql`select txid_current() id`)).rows[0].id;
  });

const tagsOf = (admin, made) =>
  Promise.all(made.map(async (ticket) => (await ticketOf(admin, ticket)).tags));

it('shares a transaction among different tickets, and loses no write to the same one', async () => {
  const { admin, made } = await threeTickets();
  const [a, b, c] = made;
  const ids = await Promise.all([
    tag(a, 'one', undefined, b.id),
    tag(b, 'two'),
    tag(c, 'x'),
    tag(c, 'y'),
  ]);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, true, false]);
  expect(await tagsOf(admin, made)).toEqual([[], ['one', 'two'], ['x', 'y']]);
});

it('undoes a write that fails, and stores its neighbours once', async () => {
  const { admin, made } = await threeTickets();
  const fail = () => {
    throw new Error('Refused');
  };
  const outcomes = await Promise.allSettled(
    made.map((one, n) => tag(one, 'x', n === 1 ? fail : undefined)),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await tagsOf(admin, made)).toEqual([['x'], [], ['x']]);
  expect(await eventsOf(admin, made[0])).toHaveLength(2);
});

it('does not keep neighbours waiting for a ticket that is locked', async () => {
  const { admin, made } = await threeTickets();
  let waiting;
  await server.database.transaction(async (tx) => {
    await server.app.get(TicketStore).lock(tx, made[0].id);
    const [first, ...others] = made.map((one) => tag(one, 'x'));
    waiting = first;
    await Promise.all(others);
  });
  await waiting;
  expect(await tagsOf(admin, made)).toEqual([['x'], ['x'], ['x']]);
});

it("numbers two companies' tickets without gaps, and keeps every comment, in a rush", async () => {
  const admins = [(await server.company()).admin, (await server.company()).admin];
  const twenty = Array.from({ length: 20 }, (_, index) => index + 1);
  await Promise.all(
    admins.map(async (admin) => {
      const made = await Promise.all(twenty.map(() => admin.post('/tickets', { title: 'T' })));
      expect(made.map(({ number }) => number).sort((a, b) => a - b)).toEqual(twenty);
      await Promise.all(twenty.map((n) => note(admin, made[n % 2], `Note ${n}`)));
      expect(await eventsOf(admin, made[0])).toHaveLength(11);
    }),
  );
});
