/** What the server sends, by event name. Each feature's file adds its own by merging. */
export interface ServerEvents {
  /** The token was accepted; nothing that happens from now on is missed. */
  ready: Record<string, never>;
  pong: Record<string, never>;
}

/** What a client may send after its first frame, `{token}`. */
export interface ClientEvents {
  ping: Record<string, never>;
}

export type Frame<Events> = {
  [Name in keyof Events]: { event: Name; data: Events[Name] };
}[keyof Events];

export const SOCKET_PATH = '/api/socket';

export const SocketCloseCode = {
  /** The token is missing, expired or revoked: sign in again. */
  unauthorized: 4401,
  disabled: 4403,
  /** Events may have been missed, or access has changed: reconnect and refetch. */
  resync: 4409,
} as const;
