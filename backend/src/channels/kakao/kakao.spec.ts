import { MINUTE } from '../../platform/clock';
import { useProviders } from '../testing/connected-channel';

const { server, providers, connect } = useProviders('kakao');
const { kakao } = providers;
const SENT = { deliveryState: 'sent' };
const HELD = { deliveryState: 'sending', held: 'Waits until the customer writes again' };
const pathsUsed = () => kakao.delivered.map(({ call }) => call.path.split('/')[1]);

it('uses the callback once, then the Event API', async () => {
  Object.assign(kakao, { offersCallback: true, isFriend: true });
  const { says, accept } = await connect('kakao');
  expect(JSON.parse((await says('안녕')).text)).toMatchObject({ useCallback: true });
  const { reply, becomes } = await accept();
  await becomes(await reply('one'), SENT);
  await becomes(await reply('two'), SENT);
  expect(pathsUsed()).toEqual(['callback', 'v2']);
});

it("holds late replies visibly, and sends them together with the next message's callback", async () => {
  Object.assign(kakao, { offersCallback: true, isFriend: false });
  const { customer, says, chat } = await connect('kakao');
  const { reply, becomes } = await chat();
  await server.advance(2 * MINUTE);
  await reply('one');
  const second = await becomes(await reply('two'), HELD);
  expect(kakao.delivered).toEqual([]);
  await says('여보세요?');
  expect(await becomes(second, SENT)).not.toHaveProperty('held');
  expect(kakao.textsTo(customer)).toEqual(['one', 'two']);
});

it("puts replies into the skill's own answer where there is no callback", async () => {
  Object.assign(kakao, { offersCallback: true, isFriend: false });
  const { says, chat } = await connect('kakao');
  const { reply, becomes } = await chat();
  await server.advance(2 * MINUTE);
  const held = await becomes(await reply('Sorry for the wait'), HELD);
  kakao.offersCallback = false;
  expect(JSON.parse((await says('여보세요?')).text).template.outputs).toEqual([
    { simpleText: { text: 'Sorry for the wait' } },
  ]);
  await becomes(held, SENT);
  expect(kakao.delivered).toEqual([]);
});
