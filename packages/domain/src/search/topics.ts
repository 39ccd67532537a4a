import type { Guidebook, GuidePage } from '../contract/guest';
import { pageIcons } from '../pageTypes';
import { fold } from './fold';

/** Other words that guests use for each arrival detail. */
const details = {
  doorAccess: { title: 'Door', icon: 'key-outline', also: 'door code, keypad, lockbox, entry, access, get in' },
  wifi: { title: 'WiFi', icon: 'wifi-outline', also: 'wifi password, internet, network, wlan' },
  parking: { title: 'Parking', icon: 'car-outline', also: 'car, garage' },
  thermostat: { title: 'Thermostat', icon: 'thermometer-outline', also: 'heating, air conditioning, temperature' },
  contacts: { title: 'Emergency contacts', icon: 'medkit-outline', also: 'phone number, call, help' },
  address: { title: 'Address', icon: 'location-outline', also: 'directions, map' },
  walkthrough: { title: 'Walkthrough', icon: 'walk-outline', also: 'tour' },
} as const;
type Detail = keyof typeof details;

const pagesAlso: Partial<Record<GuidePage['type'], string>> = {
  wifi: details.wifi.also,
  checkout_list: 'checkout',
  checkin_checkout: 'times, hours',
};

/** One thing that a search can find: a page, or a detail on the arrival page. */
export interface Topic {
  key: string;
  page: Pick<GuidePage, 'id' | 'type'>;
  icon: (typeof details)[Detail]['icon'] | (typeof pageIcons)[GuidePage['type']];
  title: string;
  text: string;
  folded: Record<'title' | 'also' | 'text', string>;
}

const lines = (texts: (string | undefined)[]) => texts.filter((text) => text?.trim()).join('\n');

function topic({ also = '', ...shown }: Omit<Topic, 'folded'> & { also?: string }): Topic {
  return { ...shown, folded: { title: fold(shown.title), also: fold(also), text: fold(shown.text) } };
}

/** Everything that can be searched, in reading order. Make it once for a guidebook, not for each letter typed. */
export function topicsOf({ property, pages, arrival, wifi, checkoutTasks }: Guidebook): Topic[] {
  const network = lines([
    wifi?.wifiName && `Network: ${wifi.wifiName}`,
    wifi?.wifiPassword && `Password: ${wifi.wifiPassword}`,
  ]);
  const texts: Partial<Record<Detail, string>> = {
    ...arrival,
    wifi: pages.some(({ type }) => type === 'wifi') ? '' : network,
    contacts: lines(arrival?.emergencyContacts.map(({ name, phone }) => `${name} ${phone}`) ?? []),
    address: property.address,
  };
  const beside = { wifi: network, checkout_list: lines(checkoutTasks.map(({ text }) => text)) };

  return pages.flatMap(({ id, type, title, blocks }) => {
    const page = { id, type };
    const body = blocks.map(({ spans }) => spans.map(({ text }) => text).join(''));
    const text = lines([type === 'wifi' || type === 'checkout_list' ? beside[type] : '', ...body]);
    const whole = topic({ key: id, page, icon: pageIcons[type], title, text, also: pagesAlso[type] });
    if (type !== 'arrival') return [whole];
    const parts = (Object.keys(details) as Detail[]).flatMap((key) =>
      texts[key] ? topic({ key, page, ...details[key], text: texts[key] }) : [],
    );
    return [...parts, whole];
  });
}
