import { serveThread } from '../../platform/thread';
import { trainModel } from './model';

serveThread(trainModel);
