import { Connection } from './connection';

export const realtime = new Connection();
