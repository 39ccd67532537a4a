import { toString as qrMarkup } from 'qrcode';
import type { CSSProperties } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { spacedCode } from '@guestbook/domain/codes';
import type { Property } from '@guestbook/domain/contract/properties';
import { signFonts, signStyles } from './signTokens';

const LONG_NAME = 30;

/** One printable page with a property's QR code. */
export async function signPage({ name, themeFont, themeColor, guestCode = '', guestUrl = '' }: Property) {
  const qr = await qrMarkup(guestUrl, { type: 'svg', margin: 2 });
  const theme = { '--colour': themeColor, fontFamily: signFonts[themeFont] } as CSSProperties;
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${name}: sign`}</title>
        <style>{signStyles}</style>
      </head>
      <body>
        <aside>{"Choose Print in your browser's menu. The sign fits A4 and Letter."}</aside>
        <main style={theme}>
          <article>
            <header>
              <p>Welcome to</p>
              <h1 dir="auto" className={name.length > LONG_NAME ? 'long' : undefined}>
                {name}
              </h1>
            </header>
            <section>
              <img alt="QR code of the guidebook" src={`data:image/svg+xml,${encodeURIComponent(qr)}`} />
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
        </main>
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
