import { StyleSheet } from 'react-native';
import type { Wifi } from '@guestbook/domain/contract/pages';
import { wifiJoinCode } from '@guestbook/domain/wifiCode';
import { QrCode } from '@/components/ui/QrCode';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';

/** A network's name is at most 32 bytes and its password 64. Longer text is directions, which no phone could join. */
const LONGEST_CODE = 220;

export function WifiQr({ wifi }: { wifi: Wifi }) {
  const code = wifiJoinCode(wifi);
  if (!wifi.wifiName || code.length > LONGEST_CODE) return null;
  return (
    <Column gap="hair" style={styles.box}>
      <QrCode value={code} size={168} label="QR code that joins the WiFi" />
      <Text tone="secondary" center>
        Your party can scan this to join.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', marginTop: space.xs } });
