import type { ChannelContext } from './adapter';

const RENEW_EARLY_MS = 5 * 60_000;

export interface StoredToken {
  value: string;
  expiresAt: number;
  refreshToken?: string;
  /** The credential it came from; a token of replaced credentials is dropped. */
  origin: string;
}

export interface TokenSource {
  origin: string;
  issue(
    previous: StoredToken | undefined,
  ): Promise<{ value: string; lifeSeconds: number; refreshToken?: string }>;
}

/** The channel's short-lived token, renewed by one process at a time when old or `refused`. */
export async function accessToken(
  context: ChannelContext,
  source: TokenSource,
  refused?: string,
): Promise<string> {
  const ours = (token?: StoredToken) => (token?.origin === source.origin ? token : undefined);
  const usable = (token?: StoredToken): token is StoredToken =>
    token !== undefined &&
    token.value !== refused &&
    token.expiresAt - RENEW_EARLY_MS > context.now().getTime();

  const known = ours(await context.memory.read<StoredToken>('token'));
  if (usable(known)) return known.value;
  const renewed = await context.memory.update<StoredToken>('token', async (stored) => {
    const current = ours(stored);
    if (usable(current)) return current;
    const { lifeSeconds, ...issued } = await source.issue(current);
    const expiresAt = context.now().getTime() + lifeSeconds * 1000;
    return { ...issued, expiresAt, origin: source.origin };
  });
  return renewed.value;
}

/** Makes a call with the token, and once more with a new one if the provider refuses it. */
export async function withAccessToken<Answer>(
  context: ChannelContext,
  source: TokenSource,
  call: (token: string) => Promise<Answer>,
  isRefusal: (answer: Answer) => boolean,
): Promise<Answer> {
  const token = await accessToken(context, source);
  const answer = await call(token);
  return isRefusal(answer) ? call(await accessToken(context, source, token)) : answer;
}
