import type { Attachment } from '@contact-center/contract/files';

/** A picked file whose bytes the device keeps until it is sent or discarded. */
export interface LocalFile {
  id: string;
  name: string;
  contentType: string;
  size: number;
}

export interface OutboxItem<Payload = unknown> {
  /** The write's client id, by which the server knows a repeat. */
  id: string;
  kind: string;
  /** Items of one lane go out one at a time, oldest first. */
  lane: string;
  payload: Payload;
  files: LocalFile[];
  /** The first of `files`, as far as they have reached the server. */
  uploaded: Attachment[];
  state: 'sending' | 'failed';
  tries: number;
  /** The server's reason, if it gave one. */
  error: string | null;
  queuedAt: number;
}

/** One kind of write. `send` must pass `clientId` on, since it may be called again after success. */
export interface WriteKind<Payload> {
  name: string;
  send: (
    payload: Payload,
    write: { clientId: string; attachments: Attachment[] },
  ) => Promise<unknown>;
}

export interface Failure {
  /** `refused` will not succeed by repeating; `signed_out` waits for the same person's return. */
  cause: 'transient' | 'refused' | 'signed_out';
  message: string | null;
}

/** The part of AsyncStorage that is needed here. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface OutboxPorts {
  storage: KeyValueStorage;
  upload: (file: LocalFile, onProgress: (share: number) => void) => Promise<Attachment>;
  forgetFile: (file: LocalFile) => Promise<void>;
  describeFailure: (error: unknown) => Failure;
  newId: () => string;
  now: () => number;
  /** Resolves when the next attempt may start, after this many have failed. */
  pause: (tries: number) => Promise<void>;
}
