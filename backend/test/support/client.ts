import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { contract } from '@guestbook/domain/contract';
import { API_PREFIX, resolveRoute } from '@guestbook/domain/routeKey';
import { multipart } from './multipart';

export const PASSWORD = 'correct horse battery';

const plain = (value) => JSON.parse(JSON.stringify(value));

/** One caller of a real server. Every JSON success is checked against the contract, extra fields included. */
export class Client {
  constructor(url, token) {
    this.url = url;
    this.token = token;
  }

  /** Resolves to `{ status, body, headers }` whatever the status. */
  async send(route, { params, query, body, file, key, headers } = {}) {
    const { method, path } = resolveRoute(route, params);
    const form = file && multipart(body, file);
    const response = await axios.request({
      method,
      url: this.url + API_PREFIX + path,
      params: query,
      data: form ? form.body : body,
      headers: {
        Authorization: this.token && `Bearer ${this.token}`,
        'Idempotency-Key': key,
        'Content-Type': form?.type ?? 'application/json',
        ...headers,
      },
      adapter: 'http',
      proxy: false,
      maxRedirects: 0,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    const type = String(response.headers['content-type']);
    const bytes = Buffer.from(response.data);
    const result =
      type.includes('json') && bytes.length ? JSON.parse(bytes) : type.startsWith('text/') ? String(bytes) : bytes;
    const schema = contract[route]?.response;
    if (schema && response.status < 300) deepStrictEqual(plain(schema.parse(result)), plain(result));
    return { status: response.status, body: result, headers: response.headers };
  }

  /** Resolves to the body, and throws on any refusal. */
  async call(route, request) {
    const { status, body } = await this.send(route, request);
    if (status >= 400) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}

/** A new account. The client's `user` is its record. */
export async function signUp(url, displayName = 'Ana Host') {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName };
  const { token, user } = await new Client(url).call('POST /auth/signup', { body });
  return Object.assign(new Client(url, token), { user });
}

export const addProperty = (host, fields) => host.call('POST /properties', { body: { name: 'Lake Cabin', ...fields } });

/** A new account on the host's team, with these flags and `propertyIds`. The client's `member` is its record. */
export async function addMember(host, fields, displayName = 'Cleo Cleaner') {
  const member = await host.call('POST /team', { body: { role: 'Cleaner', ...fields } });
  const client = await signUp(host.url, displayName);
  await client.call('POST /team/accept', { body: { inviteCode: member.inviteCode } });
  return Object.assign(client, { member });
}

/** A guest who has entered the property's code. The client's `opened` is the answer that they got. */
export async function addGuest(url, { guestCode }, { deviceId = randomUUID(), via } = {}) {
  const opened = await new Client(url).call('GET /guest/property/:code', {
    params: { code: guestCode },
    query: { via },
    headers: { 'X-Device-Id': deviceId },
  });
  return Object.assign(new Client(url, opened.token), { opened, stayId: opened.stayId, deviceId });
}
