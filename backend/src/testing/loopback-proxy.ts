import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Stands between the server and a service on loopback, and fails as a network does. */
export class LoopbackProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.accept(socket));
  private port = 0;
  private isSilent = false;

  constructor(private readonly target: string) {}

  /** Gives the target's address through the proxy. Connections that went silent stay so. */
  async pass(): Promise<string> {
    this.isSilent = false;
    if (!this.server.listening) await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
    return Object.assign(new URL(this.target), { port: this.port }).href;
  }

  refuse(): void {
    this.server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  /** Takes connections and bytes, and passes nothing on, not even a close. */
  goSilent(): void {
    this.isSilent = true;
    for (const socket of this.sockets) socket.unpipe().resume();
  }

  private accept(near: Socket): void {
    this.track(near);
    if (this.isSilent) return void near.resume();
    const far = this.track(connect(Number(new URL(this.target).port), '127.0.0.1'));
    near.pipe(far).pipe(near);
  }

  private track(socket: Socket): Socket {
    this.sockets.add(socket.setNoDelay());
    return socket.on('error', () => undefined).on('close', () => this.sockets.delete(socket));
  }
}
