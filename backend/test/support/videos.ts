import { BufferTarget, EncodedPacket, EncodedVideoPacketSource, MovOutputFormat, Output } from 'mediabunny';

/** A QuickTime file as an iPhone wraps it, with its index at the end. Its frames are blank and cannot be decoded. */
export async function mov(seconds) {
  const output = new Output({ format: new MovOutputFormat({ fastStart: false }), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation: 90 });
  await output.start();
  const description = Uint8Array.from([1, 0x42, 0, 0x1e, 0xff, 0xe0, 0]);
  const decoderConfig = { codec: 'avc1.42001e', codedWidth: 1920, codedHeight: 1080, description };
  for (let second = 0; second < seconds; second++) {
    await source.add(new EncodedPacket(new Uint8Array(64), 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
