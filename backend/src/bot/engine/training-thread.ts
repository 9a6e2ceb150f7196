import { parentPort, workerData } from 'node:worker_threads';
import { type Entry, trainModel } from './model';

parentPort?.postMessage(trainModel(workerData as Entry[]));
