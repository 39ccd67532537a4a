import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacedCode } from '@guestbook/domain/codes';
import type { Property } from '@guestbook/domain/contract/properties';
import { plural } from '@guestbook/domain/words';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { confirm, toast, toastError } from '@/components/ui/Overlays';
import { QrCode, type QrDrawing } from '@/components/ui/QrCode';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { openUrl } from '@/lib/device/openUrl';
import { copyText, shareText } from '@/lib/device/share';
import { sharedImageSize, shareImage, shareImageLabel } from '@/lib/device/shareImage';
import { hostPrintUrl } from '@/lib/hooks/print';
import { freshSignUrl, useProperty, useReplaceCode, useSharing } from '@/lib/hooks/properties';
import { LocalLinkNotice } from './LocalLinkNotice';

/** Without the mark that counts a visit as a scan. */
const plainLink = (guestUrl: string) => guestUrl.replace(/\?.*/, '');

export const devicesLine = (devices: number) =>
  devices === 0
    ? 'Nobody has used this guest code yet'
    : `${plural(devices, 'device has', 'devices have')} opened this guest code`;

async function shareLink({ name, guestUrl = '', guestCode = '' }: Property) {
  const message = `Your guidebook for ${name}: ${plainLink(guestUrl)}\nOpen it before you travel, and it will be there with no signal. Code: ${spacedCode(guestCode)}`;
  if ((await shareText(message)) === 'copied') toast('Copied. Paste it into a message to your guests.');
}

export function ShareProperty() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProperty(id);
  const { data } = query;
  return (
    <Screen
      title="Share with guests"
      subtitle={data?.name}
      back={`/properties/${id}`}
      footer={
        data?.guestUrl && (
          <Button
            kind="main"
            icon="share-outline"
            label="Share link"
            onPress={() => shareLink(data).catch(toastError)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ name, guestCode, guestUrl }) =>
          guestCode && guestUrl ? (
            <Ways id={id} name={name} code={guestCode} url={guestUrl} />
          ) : (
            <Empty icon="lock-closed-outline" title="Only the host can share the guidebook." />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Ways({ id, name, code, url }: Record<'id' | 'name' | 'code' | 'url', string>) {
  const sharing = useSharing(id).data;
  const replacing = useReplaceCode(id);
  const [drawing, setDrawing] = useState<QrDrawing | null>(null);
  const { width } = useWindowDimensions();

  const copyLink = () => copyText(plainLink(url)).then(() => toast('Link copied'), toastError);
  const shareQr = () =>
    drawing?.toDataURL((png) => void shareImage('guidebook-qr.png', png).catch(toastError), sharedImageSize);

  async function regenerate() {
    const sure = await confirm({
      title: 'Regenerate the code?',
      detail:
        'The old code, link and QR stop working, also for guests who are staying now. Printed signs will need replacing.',
      action: 'Regenerate',
      danger: true,
    });
    if (sure) replacing.mutate(undefined, { onSuccess: () => toast('New code ready'), onError: toastError });
  }

  return (
    <>
      {sharing?.visiblePages === 0 && (
        <Notice
          tone="attention"
          title="Guests would see no pages yet"
          action={{ label: 'Write some', onPress: () => router.push(`/properties/${id}/guidebook`) }}
        />
      )}
      <LocalLinkNotice url={url} title="Guests' phones can't open this link yet" />
      <Card style={styles.ticket}>
        <QrCode value={url} size={Math.min(264, width - 64)} label={`QR code for ${name}`} onDrawn={setDrawing} />
        <Column gap="hair">
          <Text step="caption" tone="secondary" center>
            Guest code
          </Text>
          <Text step="display" center selectable style={styles.code}>
            {spacedCode(code)}
          </Text>
          <Text tone="secondary" center>
            {sharing ? devicesLine(sharing.devices) : ' '}
          </Text>
        </Column>
      </Card>
      <Card rows>
        <Row icon="link-outline" title="Copy link" onPress={copyLink} />
        <Row icon="print-outline" title="Print a sign" onPress={() => openUrl(freshSignUrl(id)).catch(toastError)} />
        <Row
          icon="book-outline"
          title="Print the guidebook"
          onPress={() => openUrl(hostPrintUrl(id)).catch(toastError)}
        />
        <Row icon="qr-code-outline" title={shareImageLabel} onPress={shareQr} />
      </Card>
      <Column gap="sm">
        <Text tone="secondary">
          Anyone with this code can read the guidebook, door code included, until you regenerate it. Keep the sign
          indoors.
        </Text>
        <Button kind="danger" icon="refresh" label="Regenerate code" busy={replacing.isPending} onPress={regenerate} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: 0, paddingBottom: space.xl },
  code: { letterSpacing: 2 },
});
