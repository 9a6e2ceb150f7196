import type { Frame, ServerEvents } from '@contact-center/contract/socket';
import type { SocketHandlers, SocketTransport } from '../connection';

/** Plays the server's end of the socket, in process. */
export class ScriptedEmitter {
  /** Every frame that the app has sent, the first `{token}` included. */
  readonly received: any[] = [];
  connections = 0;
  private handlers?: SocketHandlers;

  readonly transport: SocketTransport = (handlers) => {
    this.handlers = handlers;
    this.connections += 1;
    return {
      send: (text) => this.received.push(JSON.parse(text)),
      close: () => (this.handlers = undefined),
    };
  };

  /** Completes the app's pending connection. */
  accept(): void {
    this.handlers?.onOpen();
    this.emit('ready', {});
  }

  emit<Name extends keyof ServerEvents>(event: Name, data: ServerEvents[Name]): void {
    this.handlers?.onText(JSON.stringify({ event, data }));
  }

  /** Emits each frame `after` milliseconds after the one before it. */
  async replay(script: (Frame<ServerEvents> & { after?: number })[]): Promise<void> {
    for (const { after = 0, event, data } of script) {
      await new Promise((resolve) => setTimeout(resolve, after));
      this.emit(event, data);
    }
  }

  drop(code = 1006): void {
    this.handlers?.onClose(code);
  }
}
