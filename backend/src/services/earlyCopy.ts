import { hash } from 'node:crypto';

// Blurring the button keeps the app from pressing it again when it takes over.
const SCRIPT = `for (const button of document.querySelectorAll('#first [data-copy]'))
  button.onclick = () => navigator.clipboard?.writeText(button.dataset.copy).then(() => {
    for (const label of button.querySelectorAll('[dir]')) if (label.textContent === 'Copy') label.textContent = 'Copied';
    button.blur();
  });`;

/** Makes the first page's Copy button work at once. With one bar of signal, the app can take many seconds. */
export const withEarlyCopy = (page: string) => page.replace('</body>', (end) => `<script>${SCRIPT}</script>${end}`);

/** Lets that script past the content security policy. */
export const earlyCopySource = `'sha256-${hash('sha256', SCRIPT, 'base64')}'`;
