import axios from 'axios';
import { File } from 'expo-file-system';
import { multipart } from '../../../../backend/test/support/multipart';

const listeners = new Set();
let connected = true;
let fault;

function setConnected(now) {
  connected = now;
  for (const listener of listeners) listener({ isConnected: now });
}

/** The phone's network, between the app's own axios instance and the real server. */
export const network = {
  disconnect: () => setConnected(false),
  connect: () => setConnected(true),
  /** `handler(config, pass)` answers each request; `pass()` sends it on to the server. */
  intercept: (handler) => void (fault = handler),
  restore() {
    connected = true;
    fault = undefined;
  },
};

export const netInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: connected });
    return () => listeners.delete(listener);
  },
};

async function pass(config) {
  if (config.data instanceof FormData) {
    const { file, ...fields } = Object.fromEntries(config.data._parts);
    const { body, type } = multipart(fields, Buffer.from(await new File(file.uri).bytes()));
    config.headers.setContentType(type);
    return axios.getAdapter('http')({ ...config, data: body });
  }
  return axios.getAdapter('http')(config);
}

export async function adapter(config) {
  if (!connected) throw new Error('Network Error');
  return fault ? fault(config, () => pass(config)) : pass(config);
}
