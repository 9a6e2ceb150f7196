import { Server } from './server';

/** One server for the run; each test has an organisation of its own on it. */
export default async function startSharedServer() {
  const server = await new Server().start({ ALLOWED_PRIVATE_NETWORKS: '127.0.0.0/8' });
  process.env.E2E_SERVER = JSON.stringify([server.dataDir, server.url]);
  return () => server.remove();
}
