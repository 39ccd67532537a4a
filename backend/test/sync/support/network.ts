import { Agent } from 'node:http';
import axios from 'axios';
import { vi } from 'vitest';
import { http } from '@/lib/api/client';
import { multipart } from '../../support/multipart';

// The app's own client runs here. Only the modules that need a phone are replaced.
vi.mock('@/lib/api/connection', () => ({ reportConnection: () => undefined }));
vi.mock('@/lib/device/ids', async () => ({ newId: (await import('node:crypto')).randomUUID }));
vi.mock('@/lib/device/secrets', () => ({ secrets: { onOutsideChange: () => undefined } }));
vi.mock('@/lib/device/serverUrl', () => ({ serverUrl: () => '' }));
vi.mock('@/lib/device/localFile', () => ({ formPart: async (uri) => new Blob([Buffer.from(uri, 'base64')]) }));

const answer = (status, data, headers = {}) => ({ status, data, headers });
const ours = (code) => JSON.stringify({ error: { code, message: 'The server had a problem.' } });
const fail = () => Promise.reject(new Error('Network Error'));

/** What a bad network can do with a request. `pass` sends it on to the server. */
export const faults = {
  dropped: fail,
  replyLost: (pass) => pass().then(fail),
  sentTwice: (pass) => pass().then(pass),
  signInPage: () => answer(200, '<html>Accept the terms to go online</html>', { 'content-type': 'text/html' }),
  signInJson: () => answer(200, '{"login":"required"}', { 'content-type': 'application/json' }),
  badGateway: () => answer(502, '<html>Bad Gateway</html>'),
  gatewayTimeout: (pass) => pass().then(() => answer(504, '<html>Gateway Timeout</html>')),
  proxy401: () => answer(401, 'Authorization Required'),
  proxy404: () => answer(404, '{"message":"no such route"}'),
  unavailable: () => answer(503, ours('server_trouble')),
  tooMany: () => answer(429, ours('too_many_requests'), { 'retry-after': '120' }),
};

const lines = new Map();
const httpAgent = new Agent({ keepAlive: true });
let lastLine = 0;

/** Gives `handle(request, pass)` every request made with the token that `tokenFor` returns. */
export function openLine(url, handle) {
  const id = String(++lastLine);
  lines.set(id, { url, handle });
  return { tokenFor: (token) => token && `${token}#${id}`, close: () => lines.delete(id) };
}

http.defaults.adapter = async (config) => {
  const [authorization, id] = config.headers.get('Authorization').split('#');
  const line = lines.get(id);
  if (!line) return fail();
  const request = { path: config.url, params: config.params, headers: config.headers, authorization };
  let data = config.data;
  if (data instanceof FormData) {
    const { file, ...fields } = Object.fromEntries(data);
    const form = multipart(fields, Buffer.from(await file.arrayBuffer()));
    config.headers.setContentType(form.type);
    data = form.body;
  } else if (data) {
    request.body = JSON.parse(data);
  }
  config.headers.set({ Authorization: authorization, 'Accept-Encoding': 'identity' });
  const pass = () =>
    axios.getAdapter('http')({
      ...config,
      baseURL: line.url + config.baseURL,
      data: request.body ? JSON.stringify(request.body) : data,
      onUploadProgress: undefined,
      proxy: false,
      maxRedirects: 0,
      httpAgent,
    });
  return line.handle(request, pass);
};
