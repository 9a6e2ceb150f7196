import type { Socket } from 'node:net';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import * as ws from 'ws';

// ws exports this for broadcasts, but its published types leave it out.
declare module 'ws' {
  const Sender: { frame(data: Buffer, options: { fin: boolean; opcode: number }): Buffer[] };
}

const TEXT_FRAME = { fin: true, opcode: 1 };
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const LEAST_TURN_MS = 2;

/** An event as it goes on the wire, made once however many sockets get it. */
export const encodeFrame = (event: string, data: unknown): Buffer =>
  Buffer.concat(ws.Sender.frame(Buffer.from(JSON.stringify({ event, data })), TEXT_FRAME));

/**
 * Writes one socket's frames. System calls are most of a broadcast's cost, so sockets take turns,
 * and each gets all that has gathered for it in one write.
 */
export class FrameWriter {
  private static readonly due = new Set<FrameWriter>();
  private static writing?: Promise<void>;
  private frames: Buffer[] = [];

  constructor(
    private readonly socket: ws.WebSocket,
    private readonly transport: Socket,
  ) {}

  add(frame: Buffer): void {
    if (this.frames.push(frame) > 1) return;
    FrameWriter.due.add(this);
    FrameWriter.writing ??= FrameWriter.writeInRounds();
  }

  flush(): void {
    const { frames, socket, transport } = this;
    this.frames = [];
    FrameWriter.due.delete(this);
    if (frames.length === 0 || socket.readyState !== socket.OPEN) return;
    // A client that has stopped reading catches up by refetching when it reconnects.
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
    transport.cork();
    for (const frame of frames) transport.write(frame);
    transport.uncork();
  }

  private static async writeInRounds(): Promise<void> {
    while (this.due.size > 0) {
      await nextTurn();
      const round = [...this.due].reverse();
      let busyMs = this.writeFor(LEAST_TURN_MS, round);
      while (round.length > 0) {
        // Requests are answered in between, and writing then gets as long as they took.
        const pausedAt = performance.now();
        await nextTurn();
        busyMs += this.writeFor(Math.max(LEAST_TURN_MS, performance.now() - pausedAt), round);
      }
      // Resting as long as it worked keeps writing to half of the process's time.
      if (busyMs >= 1) await sleep(busyMs);
    }
    this.writing = undefined;
  }

  /** Gives the time that it took. */
  private static writeFor(allowedMs: number, round: FrameWriter[]): number {
    const began = performance.now();
    while (round.length > 0 && performance.now() - began < allowedMs) round.pop()?.flush();
    return performance.now() - began;
  }
}
