import { hash } from 'node:crypto';

const ON_CLICK = 'print()';

/** React writes no handler into static HTML, so the button is text. */
export const printButton = { __html: `<button onclick="${ON_CLICK}">Print or save as PDF</button>` };

/** Lets that handler, and no other, past the content security policy. */
export const printButtonSource = `'unsafe-hashes' 'sha256-${hash('sha256', ON_CLICK, 'base64')}'`;
