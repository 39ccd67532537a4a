export async function prepareQrDecoder(): Promise<boolean> {
  // Plain-HTTP addresses have no live camera.
  if (!navigator.mediaDevices) return false;
  if ('BarcodeDetector' in globalThis) return true;
  // Left alone, expo-camera's decoder would fetch its WebAssembly from a CDN.
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => '/qr-decoder.wasm' }, fireImmediately: true });
  return true;
}
