import { netInfo } from './network';

// By path, because the package gives browsers and React Native a stub.
const NodeSocket = require('../../../../node_modules/ws/index.js');

/** The phone's WebSocket: it reaches the real server, and drops with the network. */
export class PhoneSocket extends NodeSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
    this.on(
      'close',
      netInfo.addEventListener(({ isConnected }) => isConnected || this.terminate()),
    );
  }
}
