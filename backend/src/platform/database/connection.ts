import { Logger } from '@nestjs/common';
import { Client, Pool, type ClientBase, type ClientConfig } from 'pg';
import { OperatorError, rootCause } from '../errors';

const logger = new Logger('Database');
const logLostConnection = (error: Error) => logger.warn(`Connection lost: ${error.message}`);

/** A process that froze or was cut off in a transaction must not keep its locks. */
const RELEASE_ABANDONED_LOCKS = "set idle_in_transaction_session_timeout = '30s'";

/** A server's connections take `DatabaseWatch.newSocket`. */
type NewSocket = ClientConfig['stream'];

const configFor = (url: string, newSocket: NewSocket): ClientConfig => ({
  connectionString: url,
  stream: newSocket,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  application_name: `contact-center ${process.pid}`,
});

export function newPool(url: string, max: number, newSocket?: NewSocket): Pool {
  const onConnect = (client: ClientBase): unknown => client.query(RELEASE_ABANDONED_LOCKS);
  return new Pool({ ...configFor(url, newSocket), max, idleTimeoutMillis: 30_000, onConnect })
    .on('error', () => undefined) // The client's own handler has logged it.
    .on('connect', (client) => client.on('error', logLostConnection));
}

export function newClient(url: string, newSocket?: NewSocket): Client {
  return new Client(configFor(url, newSocket)).on('error', logLostConnection);
}

/** For start-up and commands, where an unreachable database is the operator's to fix. */
export async function withConnection<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  let client: Client;
  try {
    client = newClient(url);
    await client.connect();
  } catch (error) {
    const { message, code } = rootCause(error);
    throw new OperatorError(`Cannot reach the database: ${message || code}`);
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function isUsedByOthers(client: Client): Promise<boolean> {
  const { rows } = await client.query(
    `select from pg_stat_activity where backend_type = 'client backend'
       and datname = current_database() and application_name <> current_setting('application_name')`,
  );
  return rows.length > 0;
}
