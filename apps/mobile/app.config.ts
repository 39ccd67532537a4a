import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const LINK_PATHS = ['/g/', '/join/', '/p/'];

/** Android refuses plain HTTP in a release build unless the manifest allows it. */
const withPlainHttp = (config: ExpoConfig) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

/** Adds to app.json what depends on the operator's settings: identity, links, the map key and local HTTP. */
export default function appConfig({ config: base }: ConfigContext): ExpoConfig {
  const { EXPO_PUBLIC_API_URL, IOS_APP_ID, ANDROID_PACKAGE, GOOGLE_MAPS_API_KEY } = process.env;
  const config = structuredClone(base) as ExpoConfig;
  const ios = (config.ios ??= {});
  const android = (config.android ??= {});
  const server = EXPO_PUBLIC_API_URL ? new URL(EXPO_PUBLIC_API_URL) : undefined;

  if (IOS_APP_ID) {
    const [team, ...bundle] = IOS_APP_ID.split('.');
    Object.assign(ios, { appleTeamId: team, bundleIdentifier: bundle.join('.') });
  }
  if (ANDROID_PACKAGE) android.package = ANDROID_PACKAGE;
  if (GOOGLE_MAPS_API_KEY) {
    (config.plugins ??= []).push(['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }]);
    config.extra = { ...config.extra, hasMapKey: true };
  }

  if (server?.protocol === 'https:') {
    ios.associatedDomains = [`applinks:${server.host}`];
    const data = LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host: server.hostname, pathPrefix }));
    android.intentFilters = [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }];
  }
  if (server?.protocol !== 'http:') return config;
  ios.infoPlist = {
    ...ios.infoPlist,
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    NSLocalNetworkUsageDescription: 'Guestbook talks to its server on this network.',
  };
  return withPlainHttp(config);
}
