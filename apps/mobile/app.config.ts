import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const LINK_PATHS = ['/g/', '/join/', '/p/'];

const withAndroidFlag = (config: ExpoConfig, name: string, on: boolean) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[`android:${name}`] = String(on);
    return mod;
  });

/** Notifications are local. The push entitlement that their plugin adds would also stop a free Apple account from signing. */
const withoutPush = (config: ExpoConfig) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Delivery runs as a processing task. The task manager's plugin also declares `fetch`, which nothing uses. */
const withoutBackgroundFetch = (config: ExpoConfig) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

/** The QR reader, Google's ML Kit, reports its use to Google. Without this service the reports are dropped. */
const withoutUsageReports = (config: ExpoConfig) =>
  withAndroidManifest(config, (mod) => {
    const name = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== name);
    application.service = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    return mod;
  });

/** The app is in English, but a phone set to Arabic or Hebrew would mirror its screens. */
const withoutMirroring = (config: ExpoConfig) => withAndroidFlag(config, 'supportsRtl', false);

/** Adds to app.json what depends on the operator's settings: identity, links, the map key and local HTTP. */
export default function appConfig({ config: base }: ConfigContext): ExpoConfig {
  const trims = [withoutPush, withoutBackgroundFetch, withoutUsageReports, withoutMirroring];
  const config = trims.reduce((before, trim) => trim(before), structuredClone(base) as ExpoConfig);
  const ios = (config.ios ??= {});
  const android = (config.android ??= {});
  const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : undefined;

  if (process.env.IOS_APP_ID) {
    const [team, ...bundle] = process.env.IOS_APP_ID.split('.');
    Object.assign(ios, { appleTeamId: team, bundleIdentifier: bundle.join('.') });
  }
  if (process.env.ANDROID_PACKAGE) android.package = process.env.ANDROID_PACKAGE;
  if (process.env.GOOGLE_MAPS_API_KEY) {
    (config.plugins ??= []).push(['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }]);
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
  // Android refuses plain HTTP in a release build unless the manifest allows it.
  return withAndroidFlag(config, 'usesCleartextTraffic', true);
}
