import {once} from 'node:events';
import {createServer} from 'node:http';

/** A loopback server that records each request and answers with `stub.reply`. */
export const startStubServer = async () => {
  const server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    const text = Buffer.concat(await request.toArray()).toString();
    stub.requests.push({method, url, headers, body: text});

    const {status = 200, body = '', location, isStalled} = stub.reply;
    response.writeHead(status, location ? {location} : {});
    response.write(typeof body === 'string' ? body : JSON.stringify(body));
    if (!isStalled) {
      response.end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stub = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    reply: {},
    close: async () => {
      server.closeAllConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
  return stub;
};
