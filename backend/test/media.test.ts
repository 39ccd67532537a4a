import { hash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { addProperty, signUp } from './support/client';
import { multipart } from './support/multipart';
import { jpeg, picture } from './support/pictures';
import { serverForSuite } from './support/suite';

const server = serverForSuite();
let host, target;
beforeAll(async () => {
  host = await signUp(server.url);
  target = { ownerType: 'property', ownerId: (await addProperty(host)).id };
});

const upload = (file, more) => host.send('POST /media', { body: target, file, ...more });
const stored = async ({ url }) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** Turns each quantization table into a comment, which leaves the header readable and the picture not. */
const withoutTables = (file) => Buffer.from(file.toString('latin1').replaceAll('\xff\xdb', '\xff\xfe'), 'latin1');

test('a sideways photo with a location is stored upright and without it', async () => {
  const file = await picture(400, 200)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const { body } = await upload(file);
  const facts = await sharp(await stored(body)).metadata();
  expect([body.width, body.height, facts.width, facts.height, facts.exif]).toEqual([200, 400, 200, 400, undefined]);
});

test.each(['png', 'webp'])('%s bytes named .jpg are accepted for what they are', async (format) => {
  const { status, body } = await upload(await picture().toFormat(format).toBuffer());
  expect([status, body.width]).toEqual([201, 640]);
});

test.each([
  ['text', async () => Buffer.from('hello'), /not a photo/],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /not a photo/],
  ['a cut-off JPEG', async () => (await jpeg(2000, 2000)).subarray(0, 9000), /cut off/],
  ['a JPEG with a broken table', async () => withoutTables(await jpeg()), /damaged/],
])('%s is refused with the cause', async (_name, make, cause) => {
  const { status, body } = await upload(await make());
  expect([status, body.error.message]).toEqual([415, expect.stringMatching(cause)]);
});

test('a file is served only with a token or a signature, in ranges and smaller sizes', async () => {
  const { body } = await upload(await jpeg(1600, 1200));
  expect((await fetch(body.url.split('?')[0])).status).toBe(401);
  expect((await fetch(`${body.url}x`)).status).toBe(401);
  const stranger = await signUp(server.url);
  expect((await stranger.send('GET /media/:id/file', { params: body })).status).toBe(404);
  const part = await fetch(body.url, { headers: { range: 'bytes=2-9' } });
  expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, (await stored(body)).subarray(2, 10)]);
  expect((await sharp(await stored({ url: `${body.url}&w=320` })).metadata()).width).toBe(320);
});

test('a repeated upload is stored once, and its key refuses other bytes', async () => {
  const file = await jpeg();
  const [first, second] = [await upload(file, { key: 'u1' }), await upload(file, { key: 'u1' })];
  expect(second.body).toEqual(first.body);
  expect((await upload(await jpeg(10, 10), { key: 'u1' })).status).toBe(422);
  const keys = [];
  for await (const key of server.env.files.keysBefore(new Date(Date.now() + 1000))) keys.push(key);
  expect(keys).toHaveLength(1);
});

test('HEIC bytes named .jpg are stored as a JPEG of the same picture', async () => {
  const { body } = await upload(readFileSync(new URL('fixtures/red.heic', import.meta.url)));
  const image = sharp(await stored(body));
  const [{ format, width, height }, { dominant }] = await Promise.all([image.metadata(), image.stats()]);
  expect([format, width, height, dominant.r > 2 * dominant.b]).toEqual(['jpeg', 96, 64, true]);
});

test('a 48-megapixel photo is stored at 2 MB or less, and its hash is that of the stored file', async () => {
  const grain = sharp(randomBytes(2000 * 1500 * 3), { raw: { width: 2000, height: 1500, channels: 3 } });
  const file = await grain.resize(8000, 6000, { kernel: 'nearest' }).jpeg({ quality: 25 }).toBuffer();
  expect(file.length).toBeGreaterThan(6 * 2 ** 20);
  const { body } = await upload(file);
  const content = await stored(body);
  expect(content.length).toBeLessThanOrEqual(2 * 2 ** 20);
  expect([body.width >= 1600, body.sha256]).toEqual([true, hash('sha256', content)]);
});

test('a photo keeps both when it was taken and when it was received', async () => {
  const { body } = await upload(await jpeg(), { body: { ...target, takenAt: '2027-01-02T10:52:00-05:00' } });
  expect([body.takenAt, body.senderName]).toEqual(['2027-01-02T15:52:00.000Z', 'Ana Host']);
  expect(Date.now() - Date.parse(body.receivedAt)).toBeLessThan(60_000);
});

test("a refused upload leaves the record's photo as it was", async () => {
  const { body: cover } = await upload(await jpeg());
  await upload(Buffer.from('not a photo'), { body: { ...target, id: randomUUID() } });
  expect((await host.call('GET /properties/:id', { params: { id: target.ownerId } })).cover.id).toBe(cover.id);
});

test('a sender who reads nothing until the whole file has gone still gets the refusal', async () => {
  const { body, type } = multipart({ ...target, ownerId: randomUUID() }, Buffer.alloc(30 * 2 ** 20));
  const headers = { authorization: `Bearer ${host.token}`, 'content-type': type };
  const call = request(`${server.url}/api/v1/media`, { method: 'POST', headers }).end(body);
  const [[response]] = await Promise.all([once(call, 'response'), once(call, 'finish')]);
  expect(response.resume().statusCode).toBe(404);
});
