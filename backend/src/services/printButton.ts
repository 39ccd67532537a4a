import { hash } from 'node:crypto';

const ON_CLICK = 'print()';

/** React writes no handler into static HTML, so the button is text. */
export const printButton = { __html: `<button onclick="${ON_CLICK}">Print or save as PDF</button>` };

/** Lets that handler, and no other, past the content security policy. */
export const printButtonSource = `'unsafe-hashes' 'sha256-${hash('sha256', ON_CLICK, 'base64')}'`;

export const printButtonStyles = `
aside { margin-bottom: 16px; text-align: center }
aside button { min-height: 44px; padding: 0 20px; border: 0; border-radius: 12px; background: #0f172a; color: #fff; font: 600 15px system-ui, sans-serif; cursor: pointer }
@media print { aside { display: none } }`;
