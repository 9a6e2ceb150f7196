import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Thread } from '../platform/thread';
import { type Entry, type Model, trainModel } from './engine/model';

/** So few examples train in less time than a thread takes to start. */
const EXAMPLES_WORTH_A_THREAD = 60;

/** Trains off the event loop, one model at a time, so that requests keep the other cores. */
@Injectable()
export class Trainer implements OnModuleDestroy {
  private readonly thread = new Thread<Entry[], Model>(require.resolve('./engine/training-thread'));

  async train(entries: Entry[]): Promise<Model> {
    const isSmall = entries.flatMap(({ examples }) => examples).length < EXAMPLES_WORTH_A_THREAD;
    return isSmall ? trainModel(entries) : this.thread.run(entries);
  }

  onModuleDestroy(): Promise<void> {
    return this.thread.stop();
  }
}
