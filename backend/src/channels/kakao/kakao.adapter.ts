import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { OutboundPart, SendResult } from '../adapter/outbound';
import { joinPresent, textAt } from '../adapter/payload';
import { numberedChoices } from '../adapter/plan-parts';
import { callProvider, clientFor, download, errorForStatus } from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { proofMatches } from '../adapter/signatures';
import { parseKakao, plainBotId } from './kakao.parser';
import { EVENT_NAME, type KakaoSettings, kakaoSetup, SECRET_HEADER } from './kakao.setup';

type Context = ChannelContext<KakaoSettings>;

const MAX_OUTPUTS = 3;
const CALLBACK_LIFE_MS = 55_000;
/** Kakao gives a skill five seconds. */
const ANSWER_WAIT_MS = 3500;

function skillAnswer(parts: Pick<OutboundPart, 'text' | 'files' | 'buttons'>[]): object {
  const outputs = parts.map(({ text, files: [file] }) =>
    file ? { simpleImage: { imageUrl: file.url, altText: file.name } } : { simpleText: { text } },
  );
  const quickReplies = (parts.at(-1)?.buttons ?? []).map(({ id, label }) => ({
    label,
    action: 'message',
    messageText: label,
    extra: { buttonId: id },
  }));
  return {
    version: '2.0',
    template: { outputs, ...(quickReplies.length > 0 && { quickReplies }) },
  };
}

/** The callback works once. Gives false when Kakao no longer takes it. */
async function sendByCallback(url: string, parts: OutboundPart[], context: Context) {
  const trusted = { endpoint: 'KAKAO_API_URL', domains: ['bot-api.kakao.com'] };
  const call = { json: skillAnswer(parts), delivers: true };
  const { status, body } = await callProvider(clientFor(url, context, trusted), url, call);
  if (status >= 500 || status === 429) throw errorForStatus(status);
  return textAt(body, 'status') === 'SUCCESS';
}

async function sendByEvent(part: OutboundPart, key: string, context: Context): Promise<void> {
  const botId = encodeURIComponent(context.settings.botId);
  const text = joinPresent('\n\n', part.text, part.files[0]?.url, numberedChoices(part.buttons));
  const url = `${context.endpoint('KAKAO_API_URL')}/v2/bots/${botId}/talk`;
  const { status, body } = await callProvider(context.fetch, url, {
    delivers: true,
    headers: { authorization: `KakaoAK ${key}` },
    json: {
      event: { name: EVENT_NAME, data: { text } },
      user: [{ type: 'botUserKey', id: part.to.id }],
    },
  });
  if (textAt(body, 'status') !== 'SUCCESS') throw errorForStatus(status, textAt(body, 'message'));
}

async function send(part: OutboundPart, context: Context): Promise<SendResult> {
  const { callbackUrl, answerInRequest, ...lasting } = part.to.context;
  const age = context.now().getTime() - (part.to.lastInboundAt?.getTime() ?? 0);
  if (answerInRequest && age < ANSWER_WAIT_MS) {
    // The customer's request is still open, and takes the reply itself.
    throw new ChannelError('hold', 'waitsForCustomer', undefined, ANSWER_WAIT_MS);
  }
  const following = part.following ?? [];
  const hasCallback = callbackUrl && age < CALLBACK_LIFE_MS;
  if (hasCallback && (await sendByCallback(callbackUrl, [part, ...following], context))) {
    return { providerIds: [], replyContext: lasting, followingSent: following.length };
  }
  // The Event API accepts anyone, but reaches only the channel's friends.
  const { restApiKey } = context.settings;
  if (!restApiKey || !lasting.isFriend) throw new ChannelError('hold', 'waitsForCustomer');
  await sendByEvent(part, restApiKey, context);
  return { providerIds: [] };
}

export const kakaoAdapter: ChannelAdapter<KakaoSettings> = {
  type: 'kakao',
  setup: kakaoSetup,
  endpoints: { KAKAO_API_URL: 'https://bot-api.kakao.com' },
  capabilities: {
    text: { limit: 1000, unit: 'utf16' },
    files: [{ types: /^image\/(jpeg|png)$/, maxBytes: 5 * MB }],
    buttons: { count: 10, labelLength: 14 },
    partsPerAnswer: MAX_OUTPUTS,
    receipts: [],
  },
  parse: parseKakao,
  send,

  webhook: {
    accountId: ({ botId }) => plainBotId(botId),
    verify: ({ headers, body }, { skillSecret }) =>
      proofMatches(headers[SECRET_HEADER], skillSecret) ? body : null,

    async acknowledge([event], { settings: { waitingText } }, takeReplies) {
      const json = (answer: object) => ({
        contentType: 'application/json',
        body: JSON.stringify(answer),
      });
      if (event?.kind === 'message' && event.replyContext?.callbackUrl) {
        return json({ version: '2.0', useCallback: true, data: { text: waitingText } });
      }
      const parts = await takeReplies({ parts: MAX_OUTPUTS, waitMs: ANSWER_WAIT_MS });
      const waiting = [{ text: waitingText, files: [], buttons: [] }];
      return json(skillAnswer(parts.length > 0 ? parts : waiting));
    },
  },

  async fetchMedia(url, context) {
    const trusted = { endpoint: 'KAKAO_API_URL', domains: ['kakaocdn.net', 'kakao.com'] };
    return download(clientFor(url, context, trusted), url);
  },
};
