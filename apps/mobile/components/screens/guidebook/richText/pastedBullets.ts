import type { Block } from '@guestbook/domain/contract/pages';
import { richTextHtml } from '@guestbook/domain/richText/html';

const BULLET = /^[-*•–]\s+/;

/** Plain text with typed bullets, as HTML with real ones. Undefined when it has none. */
export function pastedBullets(text: string): string | undefined {
  const blocks = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line): Block => {
      const spans = [{ text: line.replace(BULLET, '') }];
      return BULLET.test(line) ? { type: 'item', depth: 0, spans } : { type: 'paragraph', spans };
    });
  return blocks.length > 1 && blocks.some(({ type }) => type === 'item') ? richTextHtml(blocks) : undefined;
}
