import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import type { ChannelContext, WebhookRequest } from './adapter/adapter';
import type { MessageEvent } from './adapter/events';
import { type PartContent, planParts } from './adapter/plan-parts';
import { contextFor, CUSTOMER, partOf, photoFile } from './testing/adapter-fixtures';
import { STAND_INS } from './testing/providers';
import { PHOTO } from './testing/stand-in';
import { WEBHOOK_ADAPTERS } from './webhook-adapters';

const GREETING = 'Olá 你好 👩‍👩‍👧 <b>_007_</b> "&"';
const choices = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `id-${index}`, label: `Choice ${index}` }));

function pathsOf(node: unknown): string[][] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => [
    [key],
    ...pathsOf(value).map((path) => [key, ...path]),
  ]);
}

describe.each(WEBHOOK_ADAPTERS)('the $type adapter', (adapter) => {
  const provider = STAND_INS[adapter.type]();
  let context: ChannelContext;
  beforeAll(() => provider.start());
  afterAll(() => provider.stop());
  beforeEach(() => {
    provider.reset();
    context = contextFor(adapter, provider);
  });

  const verify = (request: WebhookRequest) => adapter.webhook.verify(request, context.settings);
  const read = async (request: WebhookRequest) =>
    (await adapter.parse(verify(request), request.headers)) as MessageEvent[];

  async function send(message: Partial<PartContent> = {}) {
    const [question] = await read(provider.writes({ from: CUSTOMER, text: 'Hi' }));
    let { replyContext } = question;
    const whole = { text: 'Hello', files: [], buttons: [], ...message };
    for (const content of planParts(whole, adapter.capabilities)) {
      const result = await adapter.send(partOf(content, replyContext), context);
      replyContext = result.replyContext ?? replyContext;
    }
  }

  it('reads a signed message, and gives its copies the same id', async () => {
    const message = { from: CUSTOMER, id: '4711', text: GREETING };
    const [event, ...others] = await read(provider.writes(message));
    expect(others).toEqual([]);
    expect(event).toMatchObject({ kind: 'message', senderId: CUSTOMER, text: GREETING });
    expect(event.accountId).toBe(adapter.webhook.accountId?.(context.settings));
    expect(event.providerId).toContain('4711');
    expect((await read(provider.writes(message)))[0].providerId).toBe(event.providerId);
  });

  it("refuses a request with no proof, or with another account's", () => {
    const request = provider.writes({ from: CUSTOMER, text: 'Hi' });
    expect(verify({ ...request, headers: {}, query: new URLSearchParams() })).toBeNull();

    const stranger = STAND_INS[adapter.type]();
    for (const name of Object.keys(stranger.settings)) {
      stranger.settings[name] = `${stranger.settings[name].slice(0, -1)}9`;
    }
    expect(verify(stranger.writes({ from: CUSTOMER, text: 'Hi' }))).toBeNull();
  });

  it('survives missing and mistyped members', async () => {
    const odd = fc.oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 2 }));
    const damage = fc.array(fc.tuple(fc.nat(), odd), { minLength: 1, maxLength: 3 });
    const property = fc.asyncProperty(fc.boolean(), damage, async (photo, changes) => {
      const payload = provider.payload({ from: CUSTOMER, id: '1', text: 'Hi', photo });
      for (const [place, value] of changes) {
        const paths = pathsOf(payload);
        const path = paths[place % paths.length];
        path.slice(0, -1).reduce((node: any, key) => node[key], payload)[path.at(-1)] = value;
      }
      for (const event of await read(provider.sign(payload))) {
        expect([typeof event.senderId, typeof event.text]).toEqual(['string', 'string']);
        if (event.kind !== 'message') continue;
        expect(event.senderId).not.toBe('');
        expect(event.text || event.attachments[0]?.ref || event.extras?.unsupported).toBeTruthy();
      }
    });
    await fc.assert(property, { numRuns: 150 });
  });

  it("fetches a customer's photo", async () => {
    const [event] = await read(provider.writes({ from: CUSTOMER, photo: true }));
    expect(event).toMatchObject({ text: '', attachments: [{ ref: expect.any(String) }] });
    const media = await adapter.fetchMedia(event.attachments[0].ref, context);
    expect(await buffer(media.content)).toEqual(PHOTO);
  });

  it('sends text as it was typed', async () => {
    await send({ text: GREETING });
    expect(provider.textsTo(CUSTOMER)).toEqual([GREETING]);
  });

  it("splits long text within the provider's limit, losing nothing", async () => {
    const text = '好的👍🏽'.repeat(1700);
    await send({ text });
    expect(provider.delivered.length).toBeGreaterThan(1);
    expect(provider.textsTo(CUSTOMER).join('')).toBe(text);
  });

  it('shows buttons, or numbers the choices where it cannot', async () => {
    await send({ buttons: choices(2) });
    await send({ buttons: choices(21) });
    const [few, many] = provider.delivered;
    expect(few).toMatchObject(
      adapter.capabilities.buttons
        ? { text: 'Hello', buttons: ['Choice 0', 'Choice 1'] }
        : { text: 'Hello\n\n1. Choice 0\n2. Choice 1', buttons: [] },
    );
    expect(many.text).toMatch(/21\. Choice 20$/);
  });

  it('sends a picture, and a link in place of a file that is too large', async () => {
    await send({ text: '', files: [photoFile] });
    await send({ text: '', files: [{ ...photoFile, size: 2 ** 30 }] });
    expect(provider.delivered[0].file).toMatch(/photo\.png$/);
    expect(provider.delivered[1].text).toContain(photoFile.url);
  });

  it.each([
    ['outage', { kind: 'retry', reason: 'unavailable' }],
    ['rateLimit', { kind: 'retry', reason: 'rateLimited' }],
    ['hangUp', { kind: 'unknown' }],
  ] as const)('tells what to do after %s', async (fault, error) => {
    provider.faults = [fault];
    await expect(send()).rejects.toMatchObject(error);
  });

  it('gives up on a customer who cannot be reached', async () => {
    provider.faults = ['unreachable', 'unreachable'];
    await expect(send()).rejects.toMatchObject({ kind: 'permanent' });
  });

  it('reports dead credentials without repeating a secret', async () => {
    provider.revoked = true;
    const error = await send().catch((thrown) => thrown);
    expect(error).toMatchObject({ kind: 'account', reason: 'credentials' });
    for (const value of Object.values(provider.settings))
      expect(error.message).not.toContain(value);
  });

  it('tries again when the provider refuses the connection', async () => {
    const gone = await STAND_INS[adapter.type]().start();
    await gone.stop();
    const sending = adapter.send(partOf({}, { isFriend: 'yes' }), contextFor(adapter, gone));
    await expect(sending).rejects.toMatchObject({ kind: 'retry', detail: 'ECONNREFUSED' });
  });

  if (adapter.test) {
    it('passes its connection test only with live credentials', async () => {
      await adapter.maintain?.(context);
      expect(await adapter.test(context)).toMatch(/example|shop|^wx/i);
      provider.revoked = true;
      await expect(adapter.test(context)).rejects.toMatchObject({ kind: 'account' });
    });
  }

  it("finds the customer's name where the provider has one", async () => {
    const [event] = await read(provider.writes({ from: CUSTOMER, text: 'Hi' }));
    const profile = event.profile ?? (await adapter.fetchProfile?.(CUSTOMER, context));
    expect(profile?.name).toBe(['wechat', 'kakao'].includes(adapter.type) ? undefined : 'Ana Lima');
  });
});
