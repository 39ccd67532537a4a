import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';

const HASH = /(?<=-)[0-9a-f]{32}(?=\.js)|(?<=index\.html\?revision=)[0-9a-f]{32}/g;
const renamed = (text) => text.replace(HASH, (hash) => [...hash].reverse().join(''));

/** What a bad network does with a request. */
export const faults = {
  signInPage: (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Accept the terms</h1>'),
  jsonPortal: (response) => response.writeHead(200, { 'content-type': 'application/json' }).end('{"captive":true}'),
  status: (code) => (response) => response.writeHead(code, { 'content-type': 'text/html' }).end('<h1>Proxy</h1>'),
  hang: () => undefined,
  cut: (response) => response.destroy(),
};

/** The network between a browser and the test's server, which its service worker must cross too. It carries no sockets. */
export async function openHotspot(server) {
  let hashesOfFirstRelease;
  const hotspot = {
    url: '',
    /** Each answered request, as `STATUS /path`. */
    log: [],
    /** `fault(path)` returns one of `faults`, or nothing to let the request through. */
    fault: undefined,
    /** From now on the server seems to run a new build: every script has a new name, and the old names are gone. */
    async release() {
      const worker = await (await fetch(`${server.url}/sw.js`)).text();
      hashesOfFirstRelease = worker.match(HASH);
    },
    close() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };

  const proxy = createServer((request, response) => {
    const gone = hashesOfFirstRelease?.some((hash) => request.url.includes(hash));
    const fault = gone ? faults.status(404) : hotspot.fault?.(request.url);
    if (fault) return fault(response);

    const { 'accept-encoding': _encodings, ...headers } = request.headers;
    const rewriting = hashesOfFirstRelease && !request.url.startsWith('/api/');
    if (rewriting) for (const name of ['if-none-match', 'if-modified-since']) delete headers[name];
    const path = rewriting ? renamed(request.url) : request.url;
    const onward = forward(server.url + path, { method: request.method, headers }, async (answer) => {
      hotspot.log.push(`${answer.statusCode} ${request.url}`);
      const body = await buffer(answer).catch(() => '');
      const text = rewriting && /html|javascript/.test(answer.headers['content-type']);
      response.writeHead(answer.statusCode, answer.headers).end(text ? renamed(String(body)) : body);
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });
  proxy.on('upgrade', (_request, socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  hotspot.url = `http://127.0.0.1:${proxy.address().port}`;
  return hotspot;
}
