import type { Page } from '@contact-center/contract/api';
import type { NewTicket, Ticket, TicketContext } from '@contact-center/contract/tickets';
import { randomUUID } from 'node:crypto';
import { Clock, HOUR } from '../../platform/clock';
import { CustomerPage } from '../../tickets/page/customer-page.service';
import type { Sample, SampleCompany } from './sample';

async function setUp({ as: { admin } }: SampleCompany) {
  const policies = [
    { name: 'Standard', firstResponseMinutes: 240, resolutionMinutes: 2400 },
    { name: 'Urgent', priority: 'urgent', firstResponseMinutes: 30, resolutionMinutes: 240 },
  ];
  for (const policy of policies) await admin('POST', '/sla-policies', policy);
  const filter = { priority: ['high', 'urgent'], status: ['open', 'in_progress'] };
  await admin('POST', '/ticket-filters', { name: 'Pressing', shared: true, filter });
  const order = await admin('POST', '/ticket-fields', { label: 'Order number', type: 'text' });
  const choices = ['Carrier', 'Product fault', 'Billing error', 'Question'];
  const cause = await admin('POST', '/ticket-fields', { label: 'Cause', type: 'choice', choices });
  return { order: order.id, cause: cause.id };
}

export const sample: Sample = {
  order: 60,
  async add(company) {
    const { app, as, people, departments, webChannelId } = company;
    const { order, cause } = await setUp(company);
    const { items: customers } = await as.admin<Page<{ id: string }>>('GET', '/customers');
    const page = app.get(CustomerPage);
    const inHours = (hours: number) =>
      app
        .get(Clock)
        .in(hours * HOUR)
        .toISOString();
    let opened = 0;
    const open = (input: NewTicket) =>
      as.supervisor<Ticket>('POST', '/tickets', {
        customerId: input.conversationId ? undefined : customers[opened++]?.id,
        ...input,
      });
    const comment = (ticket: Ticket, body: object, by = as.agent) =>
      by('POST', `/tickets/${ticket.id}/comments`, body);
    const customersSide = async ({ id }: Ticket) => {
      const { customerUrl } = await as.admin<TicketContext>('GET', `/tickets/${id}/context`);
      return page.ticketOf(customerUrl?.split('/').pop() ?? '');
    };

    // Sample customers' addresses are invented, so nothing is mailed to them.
    await as.admin('PATCH', '/ticket-settings', { acknowledge: false });
    const solved = await open({
      title: 'Kettle leaks at the lid',
      description: 'The seal had slipped. A new one was sent.',
      assigneeId: people.agent.id,
      status: 'resolved',
      fields: { [cause]: 'Product fault' },
    });
    const rater = await customersSide(solved);
    if (rater) await page.rate(rater, 5);
    await open({ title: 'Invoice shows the old company address', tags: ['invoice'] });
    await open({
      title: '退款已申请五天，仍未到账',
      priority: 'high',
      dueAt: inHours(5),
      tags: ['refund'],
    });
    await open({ title: 'Bulk order quote for 40 desk lamps', priority: 'low', status: 'pending' });
    await open({
      title: 'Parcel marked delivered, but not received',
      description: 'The carrier’s photo shows another door. A claim has been filed.',
      assigneeId: people.agent.id,
      status: 'in_progress',
      dueAt: inHours(-2),
      fields: { [order]: 'A-20417', [cause]: 'Carrier' },
    });
    const charged = await open({
      title: 'Card charged twice for one order',
      priority: 'urgent',
      assigneeId: people.supervisor.id,
      tags: ['refund'],
    });
    await as.admin('PATCH', `/tickets/${charged.id}`, { departmentId: departments.billing });
    await as.admin('PATCH', '/ticket-settings', { acknowledge: true });

    const visitor = { channelId: webChannelId };
    const { token } = await company.withToken()<{ token: string }>(
      'POST',
      '/widget/visitors',
      visitor,
    );
    const { conversationId } = await company.withToken(token)<{ conversationId: string }>(
      'POST',
      '/widget/messages',
      { clientId: randomUUID(), body: 'My new kettle leaks at the base. Can I talk to a person?' },
    );
    const leak = await open({
      title: 'New kettle leaks at the base',
      description: 'Bought last week. Water collects under it after boiling.',
      conversationId,
      priority: 'high',
      assigneeId: people.agent.id,
      fields: { [order]: 'A-20562' },
    });
    const text = `@${people.agent.name} that is the third from this batch; ask for the serial number.`;
    await comment(leak, { text, mentionIds: [people.agent.id] }, as.supervisor);
    await comment(leak, {
      text: 'Sorry about that. What is the number under the base?',
      public: true,
    });
    await as.agent('PATCH', `/tickets/${leak.id}`, { status: 'pending' });
    const writer = await customersSide(leak);
    if (writer) await page.reply(writer, 'It says K2-0931.');
  },
};
