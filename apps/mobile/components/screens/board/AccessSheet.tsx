import { router } from 'expo-router';
import { may } from '@guestbook/domain/permissions';
import { Button, IconButton } from '@/components/ui/Button';
import { toast, toastError } from '@/components/ui/Overlays';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { mapsUrl } from '@/lib/device/mapsUrl';
import { openUrl } from '@/lib/device/openUrl';
import { copyText } from '@/lib/device/share';
import type { SteadyWork } from '../turnover/steadyWork';

export function AccessSheet({
  work: { accessDetails, summary, lat, lng },
  onClose,
}: {
  work: SteadyWork;
  onClose(): void;
}) {
  const map = mapsUrl({ name: summary.name, address: summary.address, lat, lng });
  const details = Object.entries({
    Door: accessDetails?.doorAccess,
    Parking: accessDetails?.parking,
    'WiFi network': accessDetails?.wifiName,
    'WiFi password': accessDetails?.wifiPassword,
    Address: summary.address,
  });
  const addDetails = () => {
    onClose();
    router.push(`/properties/${summary.id}/arrival`);
  };
  return (
    <Sheet title="Access" onClose={onClose}>
      {!accessDetails?.doorAccess &&
        (summary.access.isOwner ? (
          <Button icon="key-outline" label="Add door details" onPress={addDetails} />
        ) : (
          <Text tone="secondary">{`The host has not ${may(summary.access, 'viewAccess') ? 'added door details yet' : 'shared door details with you'}. You can ask in Notes.`}</Text>
        ))}
      {details.map(([label, value]) =>
        value ? (
          <Inline key={label}>
            <Column grow gap="hair">
              <Text step="label" tone="secondary">
                {label}
              </Text>
              <Text step={value.length > 40 ? 'reading' : 'section'} selectable>
                {value}
              </Text>
            </Column>
            <IconButton
              icon="copy-outline"
              label={`Copy ${label}`}
              onPress={() => copyText(value).then(() => toast('Copied'), toastError)}
            />
          </Inline>
        ) : null,
      )}
      {map && <Button icon="map-outline" label="Open in maps" onPress={() => openUrl(map).catch(toastError)} />}
    </Sheet>
  );
}
