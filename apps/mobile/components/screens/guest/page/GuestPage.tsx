import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import type { ShownPage } from '@guestbook/domain/guidebook';
import { pageIcons } from '@guestbook/domain/pageTypes';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { goBack } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePageView } from '@/lib/hooks/analytics';
import { useGuidebook, useGuidePage } from '@/lib/hooks/guidebook';
import { GuestScreen } from '../GuestScreen';
import { Details } from '../arrival/Details';
import { hasNetwork, WifiDetail } from '../arrival/Essentials';
import { WifiQr } from '../arrival/WifiQr';
import { GuidePhoto, GuideVideos } from '../GuidePictures';
import { LoadedOnline } from '../LoadedOnline';
import { pathOfPage } from '../paths';
import { copyWithToast, useGuestNavigation } from '../useGuestActions';
import { RichText } from './RichText';

export function GuestPage() {
  return <PageScreen pageId={useLocalSearchParams<{ pageId: string }>().pageId} />;
}

export function PageScreen({ pageId }: { pageId: string }) {
  const { guidebook, stay } = useGuidebook();
  const { home, open } = useGuestNavigation();
  const query = useGuidePage(pageId);
  const pages = guidebook.pages.filter(({ type }) => type !== 'arrival');
  const place = pages.findIndex(({ id }) => id === pageId);
  const listed = pages[place];
  const next = listed && pages[place + 1];
  const wifi = listed?.type === 'wifi' && hasNetwork(guidebook.wifi) ? guidebook.wifi : undefined;
  const tasks = listed?.type === 'checkout_list' ? guidebook.checkoutTasks : [];
  const hasOwnParts = wifi !== undefined || tasks.length > 0;
  usePageView(listed?.id, stay?.token);

  return (
    <GuestScreen
      title={listed?.title ?? 'Guidebook'}
      back={home}
      footer={tasks.length > 0 && <Button kind="main" label="Go to checkout" onPress={() => open('checkout')} />}
    >
      {wifi && (
        <Details>
          <WifiDetail wifi={wifi} onCopy={copyWithToast}>
            <WifiQr wifi={wifi} />
          </WifiDetail>
        </Details>
      )}
      <RichText blocks={tasks.map(({ text }) => ({ type: 'item', depth: 0, spans: [{ text }] }))} />
      {!listed ? (
        <Empty
          icon="book-outline"
          title="This page is no longer in the guidebook"
          action={{ label: 'Back to the guide', onPress: () => goBack(home) }}
        />
      ) : hasOwnParts ? (
        query.data && <Content page={query.data} />
      ) : (
        <LoadedOnline offline="This page needs a connection" query={query}>
          {(page) =>
            page.blocks.length + page.images.length + page.videos.length > 0 ? (
              <Content page={page} />
            ) : (
              <Empty icon={pageIcons[page.type]} title="Your host has not written this page yet" />
            )
          }
        </LoadedOnline>
      )}
      {next && (
        <View style={{ marginTop: 'auto' }}>
          <Card rows>
            <Row
              icon={pageIcons[next.type]}
              title={`Next: ${next.title}`}
              onPress={() => open(pathOfPage(next), 'replace')}
            />
          </Card>
        </View>
      )}
    </GuestScreen>
  );
}

/** The first photo leads; the rest follow the words. */
function Content({ page: { blocks, images, videos } }: { page: ShownPage }) {
  const [lead, ...rest] = images.map(({ id }, index) => <GuidePhoto key={id} photos={images} index={index} />);
  return (
    <>
      {lead}
      <RichText blocks={blocks} />
      <GuideVideos videos={videos} />
      {rest}
    </>
  );
}
