import { Linking, Platform } from 'react-native';
import { Tap, type TapProps } from './Tap';

/** Props that make a pressable or a text open an outside address. In a browser it is a real link, which needs no script. */
export function linkProps(url: string) {
  const inBrowser = {
    href: url,
    hrefAttrs: /^https?:/i.test(url) ? { target: '_blank', rel: 'noreferrer' } : undefined,
  };
  // A tablet has no dialler; the number or address stays on screen to be read.
  const onPhone = { onPress: () => void Linking.openURL(url).catch(() => undefined) };
  return { role: 'link' as const, ...(Platform.OS === 'web' ? inBrowser : onPhone) };
}

export function LinkTap({ url, ...tap }: TapProps & { url: string }) {
  return <Tap {...linkProps(url)} {...tap} />;
}
