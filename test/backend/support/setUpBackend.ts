import {parseConfig} from '../../../backend/src/config';
import {createServer} from '../../../backend/src/server';
import {startStubServer} from './startStubServer';

/** Gives each test a new backend whose feed and portals are one stub server. */
export const setUpBackend = ({environment = {}, ...serverOptions} = {}) => {
  const backend = {};

  beforeEach(async () => {
    backend.upstream = await startStubServer();
    backend.logEntries = [];
    backend.nowMs = Date.parse('2027-01-05T10:00:00Z');
    backend.server = await createServer({
      config: parseConfig({
        RATES_FEED_URL: `${backend.upstream.url}/usd.json`,
        PORTAL_ME_URL: `${backend.upstream.url}/me`,
        PORTAL_AL_URL: `${backend.upstream.url}/al/`,
        ...environment,
      }),
      logger: {
        stream: {write: line => backend.logEntries.push(JSON.parse(line))},
      },
      getNowMs: () => backend.nowMs,
      ...serverOptions,
    });
  });

  afterEach(async () => {
    await backend.upstream.close();
    await backend.server.close();
  });

  return backend;
};

export const getStatusAndCode = response => [
  response.statusCode,
  response.json().code,
];
