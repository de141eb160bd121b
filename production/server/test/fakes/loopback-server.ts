import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Serves `handleRequest`, which returns `{ status, headers, body }`, on a free loopback port. */
export async function startLoopbackServer(handleRequest) {
  const events = new EventEmitter();
  let isDroppingReplies = false;

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    if (events.listenerCount('held') > 0) {
      await new Promise((releaseRequest) => events.emit('held', releaseRequest));
    }

    const reply = handleRequest({ method, url: new URL(url, 'http://127.0.0.1'), headers, body });
    if (isDroppingReplies) {
      response.destroy();
      return;
    }
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json;charset=utf-8',
      ...reply.headers,
    });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Resolves when the next request arrives, with a function that lets it be handled. */
    holdNextRequest: async () => (await once(events, 'held'))[0],
    /** From now on, a request is handled and its connection is then closed without a reply. */
    dropReplies() {
      isDroppingReplies = true;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
