import type { CSSProperties } from 'react';
import { spacedCode } from '@guestbook/domain/codes';
import type { Property } from '@guestbook/domain/contract/properties';
import { printPage } from '../printPage';
import { qrImage } from '../qrImage';
import { signFonts, signStyles } from './signTokens';

const LONG_NAME = 30;

/** One page with a property's QR code, which fits A4 and Letter. */
export async function signPage({ name, themeFont, themeColor, guestCode = '', guestUrl = '' }: Property) {
  const qr = await qrImage(guestUrl);
  const theme = { '--color': themeColor, fontFamily: signFonts[themeFont] } as CSSProperties;
  return printPage(
    { title: `${name}: sign`, styles: signStyles },
    <main style={theme}>
      <article>
        <header>
          <p>Welcome to</p>
          <h1 dir="auto" className={name.length > LONG_NAME ? 'long' : undefined}>
            {name}
          </h1>
        </header>
        <section>
          <img alt="QR code of the guidebook" src={qr} />
          <h2>Scan for your guidebook</h2>
          <p>
            {"Point your phone's camera at the code."}
            <br />
            No app or account needed.
          </p>
        </section>
        <footer>
          <p>
            Or go to <b>{new URL(guestUrl).host}/code</b> and enter
          </p>
          <p className="code">{spacedCode(guestCode)}</p>
        </footer>
      </article>
    </main>,
  );
}
