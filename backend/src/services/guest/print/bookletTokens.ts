/** The colors in `var()` are the host's palette. */
export const bookletStyles = `
@page { margin: 16mm; @bottom-center { content: counter(page); color: #475569; font: 9pt system-ui, sans-serif } }
* { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
body { padding: 12px; background: #F1F5F9; color: #0F172A; font-size: 16px; line-height: 1.5; overflow-wrap: anywhere }
main { max-width: 200mm; margin: auto; padding: clamp(16px, 5vw, 12mm); background: #FFFFFF }
header { overflow: hidden; border-radius: 12px; background: var(--main); color: var(--onMain) }
header img { display: block; width: 100%; height: auto; aspect-ratio: 3; object-fit: cover }
header div { padding: 20px 24px }
.kind { font-size: 0.75em; letter-spacing: 0.2em; text-transform: uppercase }
h1 { font-size: 2.1em; line-height: 1.2; text-wrap: balance }
h2, h3 { line-height: 1.25; break-after: avoid }
section { margin-top: 2em }
section > h2 { margin-bottom: 0.6em; padding-bottom: 0.3em; border-bottom: 2px solid var(--accent); color: var(--accent); font-size: 1.5em }
small { display: block; margin-top: 0.4em; color: #475569; font-size: 0.8em }
code { font: 600 1.15em/1.4 ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace }
code.large { font-size: 1.7em; line-height: 1.2 }
.detail { display: flex; flex-wrap: wrap; gap: 0.2em 1em; padding: 0.6em 0; break-inside: avoid }
.detail + .detail { border-top: 1px solid #E2E8F0 }
.detail h3 { flex: 0 0 11em; color: var(--accent); font-size: 0.9em; line-height: 1.7 }
.detail > div { flex: 1 1 18em; white-space: pre-wrap }
.detail b { display: inline-block; margin-inline-start: 0.4em }
.join { float: right; width: 26mm; margin-left: 1em; color: #475569; font-size: 0.75em; text-align: center }
.join img { display: block; width: 100% }
.body > * { margin-top: 0.6em; orphans: 2; widows: 2 }
.body h2 { margin-top: 1em; font-size: 1.2em }
.body h3 { margin-top: 1em; font-size: 1em }
.body :is(ul, ol) { padding-inline-start: 1.5em; break-inside: avoid }
.body li::marker { color: var(--accent) }
.body blockquote { padding: 0.6em 1em; border-radius: 8px; background: var(--tint); break-inside: avoid }
.body a { color: var(--accent) }
.photos { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 1em }
.photos img { width: auto; max-width: 100%; height: 52mm; border-radius: 8px; object-fit: contain; break-inside: avoid }
.checkout_list { break-inside: avoid; }
.tasks { padding: 0; list-style: none }
.tasks li { display: flex; gap: 0.7em; padding: 0.3em 0; break-inside: avoid }
.tasks li::before { content: ""; flex: none; width: 1em; height: 1em; margin-top: 0.2em; border: 1.5px solid var(--accent); border-radius: 3px }
@media print {
  body { padding: 0; background: none; font-size: 11pt }
  main { max-width: none; padding: 0 }
  .arrival:not(:last-child) { break-after: page }
  .body a[href^="http"]::after { content: " (" attr(href) ")"; color: #475569; font-size: 0.8em }
}
`;
