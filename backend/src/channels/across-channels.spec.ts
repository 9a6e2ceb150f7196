import { eventually } from '../testing/eventually';
import { useProviders } from './testing/connected-channel';
import { PHOTO } from './testing/stand-in';

// WhatsApp and Facebook share one base address, so each needs a server of its own.
describe.each([
  { types: ['instagram', 'whatsapp', 'telegram', 'line', 'wechat', 'x', 'kakao'] },
  { types: ['facebook'] },
])('from the bot to a person', ({ types }) => {
  const { server, providers, connect } = useProviders(...types);

  it.each(types)('works on %s', async (type) => {
    const { admin, customer, says, accept } = await connect(type);
    const provider = providers[type];
    const answer = 'We ship within two days.';
    const question = 'When do you ship my order?';
    await admin.post('/bot/answers', { title: 'Shipping', questions: [question], answer });
    await server.settle();

    await says(question);
    await eventually(() => expect(provider.textsTo(customer).join('\n')).toContain(answer));
    await says('I want to talk to a human');
    const { reply, becomes } = await eventually(accept);

    const { body: file } = await admin
      .request('post', '/files?name=label.png')
      .type('image/png')
      .send(PHOTO)
      .expect(201);
    const sent = await reply('Your label', { attachmentIds: [file.id] });
    await becomes(sent, { deliveryState: 'sent' });
    const [picture, text] = provider.delivered.slice(-2);
    expect(picture.file ?? picture.text).toMatch(new RegExp(`label\\.png|${file.id}`));
    expect(text.text).toBe('Your label');
  });
});
