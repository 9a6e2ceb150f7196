import type { ChannelContext } from '../adapter/adapter';
import { at } from '../adapter/payload';
import { callProvider, clientFor, download, type ProviderCall } from '../adapter/provider-http';
import { graphError } from './graph-errors';
import type { MetaSettings } from './meta-webhook';

export const GRAPH_VERSION = 'v25.0';
export const GRAPH_ENDPOINT = { META_GRAPH_URL: `https://graph.facebook.com/${GRAPH_VERSION}` };
const MEDIA_DOMAINS = [
  'fbcdn.net',
  'fbsbx.com',
  'cdninstagram.com',
  'facebook.com',
  'whatsapp.net',
];

/** Calls a path of the Graph API as one account, and gives the answer's body. */
export type Graph = (path: string, call?: ProviderCall) => Promise<unknown>;

export function graphAt(context: ChannelContext, base: string, bearer: string): Graph {
  return async (path, call) => {
    const answer = await callProvider(context.fetch, `${base}/${path}`, { ...call, bearer });
    const error = at(answer.body, 'error');
    if (!answer.ok || error) throw graphError(error, answer.status);
    return answer.body;
  };
}

export function graphOf(context: ChannelContext<MetaSettings>): Graph {
  return graphAt(context, context.endpoint('META_GRAPH_URL'), context.settings.accessToken);
}

export async function downloadFromMeta(url: string, context: ChannelContext, bearer?: string) {
  const trusted = { endpoint: 'META_GRAPH_URL', domains: MEDIA_DOMAINS };
  return download(clientFor(url, context, trusted), url, bearer);
}
