import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

interface Head {
  title: string;
  styles: string;
  /** Says how to print, in an `aside` that the styles hide on paper. */
  hint?: string;
}

const HOW_TO_PRINT = "Choose Print in your browser's menu to print this or save it as a PDF.";

/** A document for the browser to print. It has no script, and React keeps people's text as text. */
export function printPage({ title, styles, hint = HOW_TO_PRINT }: Head, content: ReactNode): string {
  const page = (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="stylesheet" href="/fonts/faces.css" />
        <style>{styles}</style>
      </head>
      <body>
        <aside>{hint}</aside>
        {content}
      </body>
    </html>
  );
  return `<!doctype html>${renderToStaticMarkup(page)}`;
}
