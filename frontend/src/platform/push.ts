export interface PushMessage {
  /** A message with the same id replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** The screen that it opens. */
  path: string;
}

/** What the app needs of a push service. */
export interface Push {
  /** Starts delivery for the person whose token this is; null ends it. */
  register(token: string | null): void;
  /** Gives the function that removes the handler. */
  onNotification(handler: (message: PushMessage) => void): () => void;
}

/** Push with no vendor: it delivers what the app raises itself, while someone is registered. */
export class LocalPush implements Push {
  private registered = false;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  register(token: string | null): void {
    this.registered = token !== null;
  }

  onNotification(handler: (message: PushMessage) => void): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  raise(message: PushMessage): void {
    if (this.registered) for (const handle of this.handlers) handle(message);
  }
}

export const push = new LocalPush();

export type AlertPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The system's own notifications, outside the app's window. */
export interface DeviceAlerts {
  permission(): Promise<AlertPermission>;
  ask(): Promise<AlertPermission>;
  /** Whether the person is looking at the app. */
  isWatched(): boolean;
  /** Calls the handler whenever they return to it. */
  onWatched(handler: () => void): () => void;
  show(message: PushMessage): Promise<void>;
  /** With no ids, all. */
  dismiss(ids?: string[]): Promise<void>;
  /** Also reports the alert that launched the app. */
  onOpen(handler: (path: string) => void): () => void;
}
