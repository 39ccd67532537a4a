export const reportStyles = `
@page { margin: 14mm }
* { box-sizing: border-box; margin: 0 }
body { padding: 16px; background: #F1F5F9; color: #0F172A; font: 14px/1.45 system-ui, "Segoe UI", Helvetica, Arial, sans-serif }
main { max-width: 200mm; margin: auto; padding: clamp(16px, 5vw, 40px); background: #FFFFFF; overflow-wrap: anywhere }
header { padding-bottom: 12px; border-bottom: 2px solid #0F172A }
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.3px }
h2 { margin-top: 28px; padding-bottom: 4px; border-bottom: 1px solid #CBD5E1; font-size: 18px; break-after: avoid }
h3 { margin-top: 16px; font-size: 14px; break-after: avoid }
a { color: #1D4ED8 }
.kind { color: #475569; font-size: 12px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase }
.quiet, dt, footer { color: #475569 }
.bad { color: #B91C1C; font-weight: 600 }
.words { white-space: pre-wrap }
section > p, article { margin-top: 8px }
article { break-inside: avoid }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 4px 20px; margin-top: 16px }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 5px 12px 5px 0; border-bottom: 1px solid #E2E8F0; text-align: left; vertical-align: top }
th { font-weight: 400 }
tr, figure { break-inside: avoid }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 52mm), 1fr)); gap: 12px; margin-top: 8px }
.photos.large { grid-template-columns: repeat(auto-fill, minmax(min(100%, 78mm), 1fr)) }
img, .absent { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; border: 1px solid #E2E8F0; background: #F8FAFC }
.absent { display: grid; place-items: center; color: #475569 }
figcaption { margin-top: 4px; color: #475569; font-size: 11px }
figcaption > * { display: block }
figcaption b { color: #0F172A }
code { font: 9.5px/1.4 ui-monospace, Menlo, Consolas, monospace; word-break: break-all }
footer { margin-top: 28px; padding-top: 8px; border-top: 1px solid #CBD5E1; font-size: 11px; break-inside: avoid }
@media screen and (max-width: 420px) { dl { display: block } dd { margin-bottom: 6px } }
@media print { body, main { max-width: none; padding: 0; background: none } figcaption a { display: none } }
`;
