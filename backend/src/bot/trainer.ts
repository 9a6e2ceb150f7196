import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { type Entry, type Model, trainModel } from './engine/model';

/** So few examples train in less time than a thread takes to start. */
const EXAMPLES_WORTH_A_THREAD = 60;

/** Trains off the event loop, one model at a time, so that requests keep the other cores. */
@Injectable()
export class Trainer implements OnModuleDestroy {
  private queue: Promise<unknown> = Promise.resolve();
  private worker?: Worker;

  async train(entries: Entry[]): Promise<Model> {
    if (entries.flatMap(({ examples }) => examples).length < EXAMPLES_WORTH_A_THREAD) {
      return trainModel(entries);
    }
    const trained = this.queue.then(() => this.trainInThread(entries));
    this.queue = trained.catch(() => undefined);
    return trained;
  }

  async onModuleDestroy(): Promise<void> {
    await this.worker?.terminate();
  }

  private async trainInThread(entries: Entry[]): Promise<Model> {
    const script = require.resolve('./engine/training-thread');
    const execArgv = script.endsWith('.ts') ? ['--require', 'tsx/cjs'] : [];
    this.worker = new Worker(script, { workerData: entries, execArgv });
    const [model] = (await once(this.worker, 'message')) as [Model];
    return model;
  }
}
