import { createHash } from 'node:crypto';
import type { ChannelContext } from '../../adapter/adapter';
import { ChannelError } from '../../adapter/channel-error';
import type { EmailSettings } from '../email-settings';

export type MailContext = Pick<
  ChannelContext<EmailSettings>,
  'settings' | 'memory' | 'guardedFetch' | 'now'
>;

export interface MailLogin {
  user: string;
  pass?: string;
  accessToken?: string;
}

interface Grant {
  /** Names the settings that it came from, so that new settings start afresh. */
  origin: string;
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

interface TokenAnswer {
  access_token?: string;
  refresh_token?: string;
  expires_in?: number | string;
  error?: unknown;
}

const MEMORY_KEY = 'oauth';
const RENEW_EARLY_MS = 2 * 60_000;
const TOKEN_TIMEOUT_MS = 15_000;

async function renew(context: MailContext, refreshToken: string): Promise<Omit<Grant, 'origin'>> {
  const { tokenUrl = '', clientId = '', clientSecret } = context.settings;
  const form = new URLSearchParams({
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
    client_id: clientId,
    ...(clientSecret && { client_secret: clientSecret }),
  });
  const response = await context
    .guardedFetch(tokenUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: form.toString(),
      signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
    })
    .catch((error: Error) => {
      throw new ChannelError('retry', 'unavailable', `OAuth: ${error.message}`);
    });
  const answer = ((await response.json().catch(() => null)) ?? {}) as TokenAnswer;
  if (!answer.access_token) {
    const detail = `OAuth: ${typeof answer.error === 'string' ? answer.error : response.status}`;
    throw response.status >= 500 || response.status === 429
      ? new ChannelError('retry', 'unavailable', detail)
      : new ChannelError('account', 'credentials', detail);
  }
  return {
    accessToken: answer.access_token,
    // Microsoft hands out a new one each time.
    refreshToken: answer.refresh_token ?? refreshToken,
    expiresAt: context.now().getTime() + (Number(answer.expires_in) || 3600) * 1000,
  };
}

async function loginFor(context: MailContext, refused?: string): Promise<MailLogin> {
  const { signIn, username, address, password, tokenUrl, refreshToken = '' } = context.settings;
  const user = username || address;
  if (signIn === 'password') return { user, pass: password };

  const origin = createHash('sha256').update(`${tokenUrl} ${refreshToken}`).digest('hex');
  const grant = await context.memory.update<Grant>(MEMORY_KEY, async (known) => {
    if (known?.origin !== origin) return { origin, ...(await renew(context, refreshToken)) };
    const isFresh = known.expiresAt - RENEW_EARLY_MS > context.now().getTime();
    if (isFresh && known.accessToken !== refused) return known;
    return { origin, ...(await renew(context, known.refreshToken)) };
  });
  return { user, accessToken: grant.accessToken };
}

/** Runs `signIn` with the channel's login, and once more with a new token if one is refused early. */
export async function withLogin<Result>(
  context: MailContext,
  signIn: (login: MailLogin) => Promise<Result>,
): Promise<Result> {
  const login = await loginFor(context);
  try {
    return await signIn(login);
  } catch (error) {
    const isRefused = error instanceof ChannelError && error.reason === 'credentials';
    if (!isRefused || !login.accessToken) throw error;
    return signIn(await loginFor(context, login.accessToken));
  }
}
