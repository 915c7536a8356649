import {z} from 'zod';
import {parseConfig} from '../../backend/src/config';
import {parseRequest} from '../../backend/src/errors';
import {createServer} from '../../backend/src/server';
import {startStandInUpstream} from './startStandInUpstream';

export interface DevBackend {
  url: string;
  close(): Promise<void>;
}

const clockRequestSchema = z.object({offsetMs: z.number()});

/**
 * Starts the real backend against the stand-in feed and portals.
 * `POST /dev/clock {offsetMs}` sets its clock to the system time plus `offsetMs`.
 */
export const startDevBackend = async ({
  port,
}: {
  port: number;
}): Promise<DevBackend> => {
  let clockOffsetMs = 0;
  const getNowMs = () => Date.now() + clockOffsetMs;

  const upstream = await startStandInUpstream(getNowMs);
  const config = parseConfig(upstream.environment);
  const server = await createServer({
    config,
    getNowMs,
    logger: {level: 'error'},
  });
  server.post('/dev/clock', async (request, reply) => {
    clockOffsetMs = parseRequest(clockRequestSchema, request.body).offsetMs;
    return reply.status(204).send();
  });

  const close = async () => {
    server.server.closeAllConnections();
    await Promise.all([server.close(), upstream.close()]);
  };
  try {
    return {url: await server.listen({host: config.HOST, port}), close};
  } catch (error) {
    await close();
    throw error;
  }
};
