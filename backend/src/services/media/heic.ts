import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';

const DECODE = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.library)({ buffer: workerData.buffer }).then(({ width, height, data }) =>
    parentPort.postMessage({ width, height, data }, [data.buffer]),
  );
`;

let turn: Promise<unknown> = Promise.resolve();

/**
 * sharp cannot decode HEIC. The decoder that can is synchronous and never gives
 * memory back, so each photo gets a thread of its own, one at a time.
 */
export function decodeHeic(buffer: Buffer): Promise<Sharp> {
  const decoding = turn.then(async () => {
    const library = createRequire(import.meta.url).resolve('heic-decode');
    const worker = new Worker(DECODE, { eval: true, execArgv: [], workerData: { library, buffer } });
    try {
      const [{ width, height, data }] = (await once(worker, 'message', { signal: AbortSignal.timeout(60_000) })) as [
        { width: number; height: number; data: Uint8ClampedArray },
      ];
      return sharp(data, { raw: { width, height, channels: 4 } });
    } finally {
      await worker.terminate();
    }
  });
  turn = decoding.catch(() => undefined).then(() => undefined);
  return decoding;
}
