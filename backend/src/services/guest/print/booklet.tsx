import type { CSSProperties, ReactNode } from 'react';
import type { Guidebook, GuidePage } from '@guestbook/domain/contract/guest';
import type { Picture } from '@guestbook/domain/contract/media';
import { paletteOf } from '@guestbook/domain/palette';
import { wifiJoinCode } from '@guestbook/domain/wifiCode';
import { plural } from '@guestbook/domain/words';
import { printPage } from '../../printPage';
import { qrImage } from '../../qrImage';
import { signFonts } from '../../properties/signTokens';
import { bookletStyles } from './bookletTokens';
import { ArrivalDetails, WifiDetail, type Network } from './details';

function Image({ picture: { url, width, height }, size, alt }: { picture: Picture; size: number; alt: string }) {
  return <img src={`${url}&w=${size}`} width={width ?? undefined} height={height ?? undefined} alt={alt} />;
}

function Chapter({ page, children }: { page: GuidePage; children: ReactNode }) {
  const { type, title, bodyHtml, images, videos } = page;
  return (
    <section className={type}>
      <h2 dir="auto">{title}</h2>
      {children}
      {/* The server wrote this HTML itself, from the page's parsed blocks. */}
      <div className="body" dir="auto" dangerouslySetInnerHTML={{ __html: bodyHtml }} />
      {images.length > 0 && (
        <div className="photos">
          {images.map((picture, index) => (
            <Image key={picture.id} picture={picture} size={800} alt={`${title}, photo ${index + 1}`} />
          ))}
        </div>
      )}
      {videos.length > 0 && <small>The online guidebook has {plural(videos.length, 'video')} here.</small>}
    </section>
  );
}

async function networkOf({ wifi }: Guidebook): Promise<Network | undefined> {
  if (!wifi?.wifiName && !wifi?.wifiPassword) return undefined;
  return { ...wifi, qr: wifi.wifiName && (await qrImage(wifiJoinCode(wifi))) };
}

/** The whole guidebook as one document, with the arrival details first. */
export async function bookletPage(guidebook: Guidebook): Promise<string> {
  const { property, arrival, checkoutTasks } = guidebook;
  const network = await networkOf(guidebook);
  const pages = guidebook.pages.toSorted((one, other) => +(other.type === 'arrival') - +(one.type === 'arrival'));
  const colors = Object.entries(paletteOf(property.themeColor)).map(([name, value]) => [`--${name}`, value]);
  const theme: CSSProperties = { ...Object.fromEntries(colors), fontFamily: signFonts[property.themeFont] };
  const details: Partial<Record<GuidePage['type'], ReactNode>> = {
    arrival: arrival && <ArrivalDetails arrival={arrival} network={network} />,
    wifi: network && <WifiDetail label="To connect" network={arrival ? { ...network, qr: '' } : network} />,
    checkout_list: checkoutTasks.length > 0 && (
      <ul className="tasks">
        {checkoutTasks.map(({ id, text }) => (
          <li key={id} dir="auto">
            {text}
          </li>
        ))}
      </ul>
    ),
  };

  return printPage(
    {
      title: `${property.name}: guidebook`,
      styles: bookletStyles,
    },
    <main style={theme}>
      <header>
        {property.cover && <Image picture={property.cover} size={1280} alt="" />}
        <div>
          <p className="kind">Your guidebook</p>
          <h1 dir="auto">{property.name}</h1>
          {property.address && <p dir="auto">{property.address}</p>}
        </div>
      </header>
      {pages.length === 0 && <section>Your host is still writing this guidebook.</section>}
      {pages.map((page) => (
        <Chapter key={page.id} page={page}>
          {details[page.type]}
        </Chapter>
      ))}
    </main>,
  );
}
