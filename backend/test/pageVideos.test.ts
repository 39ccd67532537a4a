import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { addGuest, signUp } from './support/client';
import { openGuidebook } from './support/guidebooks';
import { serverForSuite } from './support/suite';
import { mov } from './support/videos';

const server = serverForSuite();
const start = async () => openGuidebook(await signUp(server.url));

test("an iPhone's upright .mov of ten minutes is accepted, and a guest can seek in it", async () => {
  const book = await start();
  const file = await mov(600);
  const { body: video } = await book.upload('arrival', file);
  expect(video).toMatchObject({ kind: 'video', durationSec: 600, width: 1080, height: 1920 });

  const guest = await addGuest(server.url, book.property);
  const part = await guest.send('GET /media/:id/file', {
    params: { id: video.id },
    headers: { Range: 'bytes=900-999' },
  });
  expect([part.status, part.headers['content-type']]).toEqual([206, 'video/mp4']);
  expect(part.body).toEqual(file.subarray(900, 1000));
});

test('a video that is too long, cut off or the fourth is refused with its cause, and the page is kept', async () => {
  const book = await start();
  const short = await mov(30);
  const refusal = async (file) => {
    const { status, body } = await book.upload('amenities', file);
    return `${status} ${body.error.message}`;
  };
  expect(await refusal(await mov(660))).toBe('413 This video is over the 10 minute limit.');
  expect(await refusal(short.subarray(0, 1000))).toBe('415 This video is damaged or cut off. Choose it again.');
  expect(await book.page('amenities')).toMatchObject({ media: [], visible: false });

  for (let count = 0; count < 3; count++) await book.upload('amenities', short);
  expect(await refusal(short)).toBe('400 One page can hold 3 videos.');
});

test('a video of 201 MB is refused before it is sent', async () => {
  const { host } = await start();
  const headers = {
    authorization: `Bearer ${host.token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 201 * 1024 * 1024 + 400,
  };
  const upload = request(`${server.url}/api/v1/media`, { method: 'POST', headers });
  const response = await new Promise((resolve, reject) =>
    upload.on('response', resolve).on('error', reject).flushHeaders(),
  );
  expect([response.statusCode, (await json(response)).error.message]).toEqual([
    413,
    'This file is over the 200 MB limit.',
  ]);
  upload.destroy();
});
