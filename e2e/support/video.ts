import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, Output, WebMOutputFormat } from 'mediabunny';
import sharp from 'sharp';

/** A minute of WebM that really plays. Each frame is the VP8 picture from inside a WebP file. */
export async function decodableVideo() {
  const webp = await sharp({ create: { width: 160, height: 90, channels: 3, background: 'teal' } })
    .webp()
    .toBuffer();
  const frame = webp.subarray(webp.indexOf('VP8 ') + 8);
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  await output.start();
  const decoderConfig = { codec: 'vp8', codedWidth: 160, codedHeight: 90 };
  for (let second = 0; second < 60; second++)
    await source.add(new EncodedPacket(frame, 'key', second, 1), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
