import type { ThemeFont } from '@guestbook/domain/vocabulary';

export const signFonts: Record<ThemeFont, string> = {
  serif: 'Lora, "Iowan Old Style", Georgia, serif',
  sans: 'system-ui, "Segoe UI", Helvetica, Arial, sans-serif',
  rounded: 'Nunito, ui-rounded, "Arial Rounded MT Bold", system-ui, sans-serif',
};

/** Sized in `cqw`, so the sign is the same on a phone's screen, on A4 and on Letter. The host's color never carries text. */
export const signStyles = `
@page { margin: 12mm }
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
body { padding: 16px; background: #F1F5F9; color: #0F172A; text-align: center }
main { container-type: inline-size; max-width: 176mm; margin: auto; background: #FFFFFF }
article {
  display: flex; flex-direction: column; align-items: center; justify-content: space-between; gap: 3cqw;
  min-height: 136cqw; padding: 9cqw 8cqw 8cqw; overflow-wrap: anywhere;
  border: 2.4cqw solid var(--color); outline: 0.2cqw solid var(--color); outline-offset: -4cqw;
}
header p { color: #475569; font-size: 2.9cqw; letter-spacing: 0.24em; text-transform: uppercase }
h1 { margin-top: 1.5cqw; font-size: 9cqw; line-height: 1.12; text-wrap: balance }
h1.long { font-size: 5.2cqw }
img { display: block; width: 52cqw; margin: auto }
h2 { font-size: 4.8cqw }
section p, footer p { color: #475569; font-size: 2.9cqw; line-height: 1.5 }
section p { margin-top: 1cqw }
footer { width: 100%; padding-top: 3.5cqw; border-top: 0.2cqw solid #E2E8F0 }
footer b { color: #0F172A }
footer .code { color: #0F172A; font: 700 5.6cqw/1.5 ui-monospace, Menlo, Consolas, monospace; letter-spacing: 0.12em }
@media print { body { padding: 0; background: none } }
`;
