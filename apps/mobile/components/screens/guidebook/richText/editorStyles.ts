import { colors, corners, sizes, space, tones } from '@/constants/tokens';

/** The editor fills its frame, in a web view or in the page, and scrolls under a toolbar that stays put. */
export const editorStyles = `
.rich { position: absolute; inset: 0; display: flex; flex-direction: column; color: ${colors.text};
  font: 16px/1.5 -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif }
.rich * { box-sizing: border-box }
.rich-bar { display: flex; flex: none; align-items: center; margin: 0; overflow-x: auto; scrollbar-width: none;
  background: ${colors.page}; border-bottom: 1px solid ${colors.line} }
.rich-bar button { flex: 1 0 auto; display: grid; place-items: center; min-width: ${sizes.touch}px; max-width: 72px;
  height: ${sizes.touch + space.xs}px; padding: 0; border: 4px solid transparent; border-radius: ${corners.card}px;
  background: none padding-box; color: ${colors.main}; font: inherit; font-weight: 600; cursor: pointer; outline-offset: -4px }
.rich-bar button[aria-pressed=true] { background-color: ${colors.linkTint}; color: ${tones.active.text} }
.rich-bar button:active { background-color: ${colors.line} }
.rich-bar svg { width: 22px; height: 22px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
.rich-bar input { flex: 6; min-width: 0; height: ${sizes.touch}px; padding: 0 ${space.md}px; border: 0; outline: 0; background: none; font: inherit }
.rich-wrong { margin: 0; padding: ${space.xs}px ${space.md}px; font-size: 14px; color: ${tones.bad.text}; background: ${tones.bad.fill} }
.rich-page { position: relative; flex: 1; min-height: 0; overflow-y: auto }
.rich-page > div { height: 100% }
.rich-prompt { position: absolute; margin: ${space.md}px; color: ${colors.secondary}; pointer-events: none }
.rich .tiptap { min-height: 100%; padding: ${space.md}px; outline: 0; overflow-wrap: anywhere }
.rich:has(.tiptap:focus) .rich-bar { border-color: ${colors.link} }
.rich .tiptap > * { margin: 0 0 ${space.sm}px }
.rich h2 { font-size: 20px; line-height: 1.3 }
.rich h3 { font-size: 17px }
.rich :is(ul, ol) { padding-inline-start: ${space.xxl}px }
.rich :is(li, blockquote) p { margin: 0 }
.rich blockquote { padding-inline-start: ${space.md}px; border-inline-start: 3px solid ${colors.control} }
.rich a { color: ${colors.link} }
`;
