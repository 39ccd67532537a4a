import type * as native from './offlineApp';

async function activeWorker(): Promise<ServiceWorker> {
  // Registering again would wait behind the browser's own check for an update, which may hang.
  const known = await navigator.serviceWorker.getRegistration();
  if (known?.active) return known.active;
  const { installing, waiting, active } = await navigator.serviceWorker.register('/sw.js');
  const worker = installing ?? waiting ?? active;
  while (worker && !['activated', 'redundant'].includes(worker.state)) {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
  if (worker?.state !== 'activated') throw new Error('The service worker did not install');
  return worker;
}

let askedToPersist = false;

export const keepAppOffline: typeof native.keepAppOffline = async (audience) => {
  // Private windows of some browsers, and plain-HTTP addresses, have no service worker.
  if (!('serviceWorker' in navigator) || __DEV__) return 'unsupported';
  if (!askedToPersist) navigator.storage?.persist?.().catch(() => undefined);
  askedToPersist = true;
  try {
    const worker = await activeWorker();
    const { port1, port2 } = new MessageChannel();
    const scripts = [...document.scripts].flatMap(({ src }) => (src ? [new URL(src).pathname] : []));
    worker.postMessage({ audience, scripts }, [port2]);
    return await new Promise<native.AppKept>((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
  } catch (error) {
    return error instanceof DOMException && error.name === 'SecurityError' ? 'unsupported' : 'interrupted';
  }
};

/** Safari on a Mac and every browser on an iPhone, unless it was opened from its icon. */
export const dropsIdleData: typeof native.dropsIdleData = () =>
  /^(?!.*(chrome|chromium|android)).*safari/i.test(navigator.userAgent) &&
  !matchMedia('(display-mode: standalone)').matches;

export const offerHomeScreenIcon: typeof native.offerHomeScreenIcon = (code) => {
  const links = [
    { rel: 'manifest', href: `/g/${code}/manifest.json` },
    { rel: 'apple-touch-icon', href: '/icon-192.png' },
  ].map((about) => document.head.appendChild(Object.assign(document.createElement('link'), about)));
  return () => links.forEach((link) => link.remove());
};
