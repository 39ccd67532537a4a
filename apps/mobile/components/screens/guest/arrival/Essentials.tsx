import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import type { EmergencyContact, Wifi } from '@guestbook/domain/contract/pages';
import { dialLink } from '@guestbook/domain/phones';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkTap } from '@/components/ui/LinkTap';
import { useLook } from '@/components/ui/look';
import { Column, Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';
import { DoorAccess, ExactText, LookAlikes } from './ExactText';

export type OnCopy = (text: string, what: string) => void;

export const hasNetwork = (wifi: Wifi | null): wifi is Wifi => Boolean(wifi?.wifiName || wifi?.wifiPassword);

/** One labelled part of an arrival card. */
export function Detail({ icon, label, children }: { icon: IconName; label: string; children: ReactNode }) {
  const { accent } = useLook();
  return (
    <Column gap="xs" style={styles.detail}>
      <Inline>
        <Icon name={icon} size={18} color={accent} />
        <Text step="label" color={accent}>
          {label}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

/** Holds `Detail`s, with a line between each. */
export function Details({ header, children }: { header?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.card}>
      {header}
      <View style={styles.hideLastLine}>{children}</View>
    </View>
  );
}

function ActionChip({ icon, label }: { icon: IconName; label: string }) {
  const { accent, tint } = useLook();
  return (
    <Inline gap="xs" style={[styles.chip, { backgroundColor: tint }]}>
      <Icon name={icon} size={16} color={accent} />
      <Text step="label" color={accent} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Inline>
  );
}

export function WifiDetail({ wifi, onCopy, children }: { wifi: Wifi; onCopy?: OnCopy; children?: ReactNode }) {
  const { wifiName, wifiPassword } = wifi;
  return (
    <Detail icon="wifi-outline" label="WiFi">
      {wifiName ? (
        <Inline>
          <Text tone="secondary" style={styles.term}>
            Network
          </Text>
          <Text selectable step="reading">
            {wifiName}
          </Text>
        </Inline>
      ) : null}
      {wifiPassword ? (
        <Tap
          aria-label={`Copy password ${wifiPassword}`}
          onPress={() => onCopy?.(wifiPassword, 'Password')}
          style={styles.line}
        >
          <Inline grow wrap style={styles.password}>
            <Text tone="secondary" style={styles.term}>
              Password
            </Text>
            <ExactText>{wifiPassword}</ExactText>
          </Inline>
          <ActionChip icon="copy-outline" label="Copy" />
        </Tap>
      ) : (
        <Text tone="secondary">No password</Text>
      )}
      <LookAlikes of={wifiPassword} />
      {children}
    </Detail>
  );
}

function Contact({ name, phone }: EmergencyContact) {
  const url = dialLink(phone);
  const words = (
    <View style={styles.fill}>
      <Text step="reading">{name}</Text>
      <Text tone="secondary">{phone}</Text>
    </View>
  );
  if (!url) return <View style={styles.line}>{words}</View>;
  return (
    <LinkTap url={url} aria-label={`Call ${name}, ${phone}`} style={styles.line}>
      {words}
      <ActionChip icon="call-outline" label="Call" />
    </LinkTap>
  );
}

export function TextDetail({
  text,
  lines,
  ...heading
}: {
  icon: IconName;
  label: string;
  text?: string;
  lines?: number;
}) {
  if (!text) return null;
  return (
    <Detail {...heading}>
      {/* Android does not shorten text that can be selected. */}
      <Text selectable={!lines} step="reading" numberOfLines={lines}>
        {text}
      </Text>
    </Detail>
  );
}

interface Props extends Pick<Guidebook, 'arrival' | 'wifi'> {
  onCopy?: OnCopy;
  /** Shortens long directions, where the whole text is one tap away. */
  lines?: number;
  belowWifi?: ReactNode;
  belowParking?: ReactNode;
}

/** What a guest needs at the door, most urgent first. */
export function Essentials({ arrival, wifi, onCopy, lines, belowWifi, belowParking }: Props) {
  return (
    <>
      {arrival?.doorAccess ? (
        <Detail icon="key-outline" label="Door">
          <DoorAccess text={arrival.doorAccess} />
        </Detail>
      ) : null}
      {hasNetwork(wifi) && (
        <WifiDetail wifi={wifi} onCopy={onCopy}>
          {belowWifi}
        </WifiDetail>
      )}
      <TextDetail icon="car-outline" label="Parking" text={arrival?.parking} lines={lines} />
      {belowParking}
      {arrival?.emergencyContacts.length ? (
        <Detail icon="medkit-outline" label="Emergency contacts">
          {arrival.emergencyContacts.map((contact, index) => (
            <Contact key={index} {...contact} />
          ))}
        </Detail>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: corners.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  hideLastLine: { marginBottom: -1 },
  detail: { marginHorizontal: space.lg, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  term: { minWidth: 66, flexShrink: 0 },
  password: { rowGap: 0 },
  chip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: corners.round },
});
