import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { printButton } from './printButton';
import { printButtonStyles } from './printTokens';

interface Head {
  title: string;
  styles: string;
}

/** A document for the browser to print. React keeps people's text as text. */
export function printPage({ title, styles }: Head, content: ReactNode): string {
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="stylesheet" href="/fonts/faces.css" />
        <style>{styles + printButtonStyles}</style>
      </head>
      <body>
        <aside dangerouslySetInnerHTML={printButton} />
        {content}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
