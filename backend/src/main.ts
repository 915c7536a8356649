import {parseConfig} from './config';
import {createServer} from './server';

// Longer than the slowest request, so that lookups in progress finish.
const SHUTDOWN_TIMEOUT_MS = 15_000;

const startServer = async (): Promise<void> => {
  const config = parseConfig(process.env);
  const server = await createServer({config});
  await server.listen({host: config.HOST, port: config.PORT});

  const stopServer = () => {
    setTimeout(
      () => server.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    server.close();
  };
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
};

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
