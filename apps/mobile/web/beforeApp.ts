// The build writes this into the page itself. With one bar of signal, the app's scripts take many seconds, or fail.
import { patientImport } from '../lib/device/patientImport';

async function copyFrom(button: HTMLElement) {
  await navigator.clipboard.writeText(button.dataset.copy ?? '');
  const label = [...button.querySelectorAll('[dir]')].find(({ textContent }) => textContent === 'Copy');
  if (label) label.textContent = 'Copied';
  // Left with the focus, it would be pressed again when the app takes over. After a failure, that is wanted.
  button.blur();
}

addEventListener('click', ({ target }) => {
  const button = target instanceof Element && target.closest<HTMLElement>('#first [data-copy]');
  if (button) copyFrom(button).catch(() => undefined);
});

const run = (src: string) =>
  new Promise((onload, reject) => {
    const onerror = () => reject(Object.assign(new Error('A script did not load'), { request: src }));
    document.body.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });

const PATIENCE_MS = 10_000;

function warn() {
  document.querySelector('[data-until-stalled]')?.remove();
  document.querySelector('[data-once-stalled]')?.removeAttribute('hidden');
}

setTimeout(warn, PATIENCE_MS);

async function runAllAgain() {
  warn();
  const sources = [...document.querySelectorAll<HTMLScriptElement>('script[defer]')].map(({ src }) => src);
  for (const src of sources) await patientImport(() => run(src));
}

let failed = false;
addEventListener('error', ({ target }) => (failed ||= target instanceof HTMLScriptElement && target.defer), true);
// A reload with no signal would take the door code off the screen, so only a script that is gone for good leads to one.
addEventListener('DOMContentLoaded', () => failed && runAllAgain().catch(() => location.reload()));
