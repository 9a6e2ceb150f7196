declare module 'rtpengine-client' {
  import type { EventEmitter } from 'node:events';

  export interface Reply {
    sdp?: string;
    tags?: Record<string, { medias?: { streams?: { 'last packet': number }[] }[] }>;
  }

  export type Command =
    | 'offer'
    | 'answer'
    | 'delete'
    | 'query'
    | 'silenceMedia'
    | 'unsilenceMedia'
    | 'blockMedia'
    | 'unblockMedia'
    | 'playMedia'
    | 'stopMedia'
    | 'playDTMF';

  export type Client = EventEmitter &
    Record<Command, (port: number, host: string, options: object) => Promise<Reply>> & {
      close(): void;
    };

  export const Client: new (options: {
    localAddress: string;
    timeout: number;
    rejectOnError: boolean;
  }) => Client;
}
