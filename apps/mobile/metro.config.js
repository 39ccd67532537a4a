const { join, sep } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const inWeb = (name) => ({ type: 'sourceFile', filePath: join(__dirname, 'web', name) });

// Metro does not drop unused exports, and a guest waits for every byte of the first script.
// So on the web, the router's barrels and the parts that this app never shows are swapped for the files in web/.
const ROUTER = /\/node_modules\/expo-router\/build\/(.+)\.js$/;
const UNUSED = new Set([
  'views/Sitemap',
  'views/Unmatched',
  'views/Toast',
  'head/index',
  'layouts/stack-utils/index',
  'primitives/elements',
  'native-tabs/NativeTabTrigger',
  'screensFeatureFlags',
]);
/** These load with the staff's screens, and need all of React Native. */
const TAB_BAR = /^(react-navigation\/(elements|bottom-tabs)|layouts\/Tabs|link\/(Link|ExpoLink|BaseExpo|use)|ui\/)/;

const routerPart = (path = '') => ROUTER.exec(path.replaceAll(sep, '/'))?.[1];

config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  if (platform !== 'web') return resolved;
  const [from, to] = [routerPart(context.originModulePath), routerPart(resolved.filePath)];
  if (name === 'expo-router' && !from) return inWeb('router.ts');
  if (name === 'react-native' && from && !TAB_BAR.test(from)) return inWeb('reactNativeForRouter.ts');
  if (to === 'react-navigation/native-stack/index') return inWeb('StackView.tsx');
  return UNUSED.has(to) || (from === 'getRoutesRedirects' && to === 'link/Link')
    ? inWeb('unusedRouterParts.ts')
    : resolved;
};

module.exports = config;
