import { StyleSheet } from 'react-native';
import type { Guidebook } from '@guestbook/domain/contract/guest';
import type { ShownPage } from '@guestbook/domain/guidebook';
import { Section } from '@/components/ui/Card';
import { LinkTap } from '@/components/ui/LinkTap';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { mapsUrl } from '@/lib/device/mapsUrl';
import { usePageView } from '@/lib/hooks/analytics';
import { useGuidebook, useGuidePage } from '@/lib/hooks/guidebook';
import { GuestScreen } from '../GuestScreen';
import { GuidePhoto, GuideVideos } from '../GuidePictures';
import { RichText } from '../page/RichText';
import { SaveStatus } from '../SaveStatus';
import { copyWithToast, useGuestNavigation } from '../useGuestActions';
import { Detail, Details, Label, TextDetail } from './Details';
import { Essentials } from './Essentials';
import { WifiQr } from './WifiQr';

export function GuestArrival() {
  const { guidebook, stay, online, doorChanged } = useGuidebook();
  const { home, open } = useGuestNavigation();
  const { property, arrival, wifi } = guidebook;
  const page = guidebook.pages.find(({ type }) => type === 'arrival');
  usePageView(page?.id, stay?.token);

  return (
    <GuestScreen title={page?.title ?? 'I just arrived'} back={home}>
      {page && arrival ? (
        <>
          <Details>
            <Essentials
              arrival={arrival}
              wifi={wifi}
              checkedOutAt={guidebook.checkedOutAt}
              doorChanged={doorChanged}
              onCopy={copyWithToast}
              belowWifi={wifi && <WifiQr wifi={wifi} />}
              belowParking={<TextDetail icon="thermometer-outline" label="Thermostat" text={arrival.thermostat} />}
            />
            <Address property={property} />
          </Details>
          {!online && <SaveStatus />}
          <Walkthrough listed={page} text={arrival.walkthrough} />
        </>
      ) : (
        <Empty
          icon="key-outline"
          title="Your host has not shared arrival details"
          action={{ label: 'Message your host', onPress: () => open('messages') }}
        />
      )}
    </GuestScreen>
  );
}

function Address({ property }: Pick<Guidebook, 'property'>) {
  const url = mapsUrl(property);
  if (!url) return null;
  return (
    <Detail icon="location-outline" label="Address">
      {property.address ? (
        <Text selectable step="reading">
          {property.address}
        </Text>
      ) : null}
      <LinkTap url={url} style={styles.link}>
        <Label chip icon="map-outline" label="Open in maps" />
      </LinkTap>
    </Detail>
  );
}

function Walkthrough({ listed, text }: { listed: ShownPage; text: string }) {
  const { blocks, images, videos } = useGuidePage(listed.id).data ?? listed;
  if (!text && blocks.length + images.length + videos.length === 0) return null;
  return (
    <Section title="A quick walkthrough">
      {text ? (
        <Text selectable step="reading">
          {text}
        </Text>
      ) : null}
      <RichText blocks={blocks} />
      <GuideVideos videos={videos} />
      {images.map(({ id }, index) => (
        <GuidePhoto key={id} photos={images} index={index} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
