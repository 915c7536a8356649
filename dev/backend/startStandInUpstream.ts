import Fastify from 'fastify';
import {createStandInFeed} from './standInFeed';
import {registerStandInPortals} from './standInPortals';

/** Serves the stand-in rates feed and portals on a free loopback port. */
export const startStandInUpstream = async (getNowMs: () => number) => {
  const server = Fastify({forceCloseConnections: true});
  server.get('/usd.json', async () => createStandInFeed(getNowMs()));
  server.register(registerStandInPortals);
  const url = await server.listen({host: '127.0.0.1', port: 0});
  return {
    /** The variables that keep a backend and its requests on loopback. */
    environment: {
      HOST: '127.0.0.1',
      RATES_FEED_URL: `${url}/usd.json`,
      PORTAL_ME_URL: url,
      PORTAL_AL_URL: url,
      RATE_LIMIT_PER_MINUTE: '100000',
    },
    close: () => server.close(),
  };
};
