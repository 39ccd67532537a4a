import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import type { EmergencyContact, Wifi } from '@guestbook/domain/contract/pages';
import { dialLink } from '@guestbook/domain/phones';
import { LinkTap } from '@/components/ui/LinkTap';
import { Pill } from '@/components/ui/Pill';
import { Inline } from '@/components/ui/Stack';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { colors, corners, space } from '@/constants/tokens';
import { Detail, Details, Label, TextDetail } from './Details';
import { DoorAccess, ExactText, LookAlikes } from './ExactText';

export type OnCopy = (text: string, what: string) => void;

export const hasNetwork = (wifi: Wifi | null): wifi is Wifi => Boolean(wifi?.wifiName || wifi?.wifiPassword);

export function WifiDetail({ wifi, onCopy, children }: { wifi: Wifi; onCopy?: OnCopy; children?: ReactNode }) {
  const { wifiName, wifiPassword } = wifi;
  return (
    <Detail icon="wifi-outline" label="WiFi">
      {wifiName ? (
        <Inline wrap style={styles.network}>
          <Text tone="secondary">Network</Text>
          <Text selectable step="reading" bold>
            {wifiName}
          </Text>
        </Inline>
      ) : null}
      {wifiPassword ? (
        <Tap
          aria-label={`Copy password ${wifiPassword}`}
          onPress={() => onCopy?.(wifiPassword, 'Password')}
          style={styles.password}
          // For `web/beforeApp.ts`.
          {...{ dataSet: { copy: wifiPassword } }}
        >
          <Inline style={styles.apart}>
            <Text color={colors.secondaryOnFill}>Password</Text>
            <Label icon="copy-outline" label="Copy" />
          </Inline>
          <ExactText>{wifiPassword}</ExactText>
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
      <Label chip icon="call-outline" label="Call" />
    </LinkTap>
  );
}

function Contacts({ contacts }: { contacts?: EmergencyContact[] }) {
  if (!contacts?.length) return null;
  return (
    <Detail icon="medkit-outline" label="Emergency contacts">
      {contacts.map((contact, index) => (
        <Contact key={index} {...contact} />
      ))}
    </Detail>
  );
}

/** For a guest who cannot reach the host by message. */
export const ContactsCard = ({ contacts }: { contacts?: EmergencyContact[] }) =>
  contacts?.length ? (
    <Details>
      <Contacts contacts={contacts} />
    </Details>
  ) : null;

interface Props extends Pick<Guidebook, 'arrival' | 'wifi' | 'checkedOutAt'> {
  /** The door access is not the one that this screen first showed. */
  doorChanged?: boolean;
  onCopy?: OnCopy;
  /** Shortens long directions, where the whole text is one tap away. */
  lines?: number;
  belowWifi?: ReactNode;
  belowParking?: ReactNode;
}

/** What a guest needs at the door, most urgent first. */
export function Essentials({
  arrival,
  wifi,
  checkedOutAt,
  doorChanged,
  onCopy,
  lines,
  belowWifi,
  belowParking,
}: Props) {
  return (
    <>
      {arrival?.doorAccess ? (
        <Detail icon="key-outline" label="Door">
          <DoorAccess text={arrival.doorAccess} />
          {doorChanged && <Pill tone="attention" label="Changed by your host" />}
          {checkedOutAt && <Text tone="secondary">You have checked out, so this no longer updates.</Text>}
        </Detail>
      ) : null}
      {hasNetwork(wifi) && (
        <WifiDetail wifi={wifi} onCopy={onCopy}>
          {belowWifi}
        </WifiDetail>
      )}
      <TextDetail icon="car-outline" label="Parking" text={arrival?.parking} lines={lines} />
      {belowParking}
      <Contacts contacts={arrival?.emergencyContacts} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.hair },
  fill: { flex: 1 },
  network: { alignItems: 'baseline', rowGap: 0 },
  password: {
    gap: space.hair,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.quiet,
  },
  apart: { justifyContent: 'space-between' },
});
