import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** The phone's camera and photo library. `camera.next` holds the JPEGs that the person takes or chooses next. */
export const camera = {
  reset: () => Object.assign(camera, { next: [], allowed: true, closesApp: false, pending: null }),
};
camera.reset();

function take() {
  const assets = camera.next.splice(0).map((bytes) => {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.create({ intermediates: true });
    file.write(new Uint8Array(bytes));
    return { uri: file.uri, exif: {} };
  });
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: camera.allowed }),
  launchImageLibraryAsync: async () => take(),
  /** With `closesApp` it never answers, as when Android ends the app behind the camera. */
  launchCameraAsync: async () => (camera.closesApp ? new Promise(() => (camera.pending = take())) : take()),
  async getPendingResultAsync() {
    const { pending } = camera;
    camera.pending = null;
    return pending;
  },
};

const unchanged = (uri) => ({
  resize: () => unchanged(uri),
  renderAsync: async () => ({ width: 640, height: 480, saveAsync: async () => ({ uri }), release: () => undefined }),
});

export const imageManipulator = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: unchanged } };
