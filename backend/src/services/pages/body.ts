import type { Block } from '@guestbook/domain/contract/pages';
import { limits } from '@guestbook/domain/limits';
import { richTextHtml } from '@guestbook/domain/richText/html';
import { parseRichText } from '@guestbook/domain/richText/parse';
import { RichTextError } from '@guestbook/domain/richText/writer';
import { badInput } from '../../core/errors';
import type { Row } from '../../db/tables';

export type StoredBody = Pick<Row<'pages'>, 'bodyHtml' | 'blocks' | 'excerpt'>;

const EXCERPT_CHARS = 120;

function excerptOf(blocks: Block[]): string {
  const lines = blocks.slice(0, EXCERPT_CHARS).map(({ spans }) => spans.map(({ text }) => text).join(''));
  const joined = lines.map((line, index) =>
    index < lines.length - 1 && !/[.!?:…。]$/.test(line) ? `${line} ·` : line,
  );
  const chars = Array.from(joined.join(' ').slice(0, EXCERPT_CHARS * 3));
  const start = chars.slice(0, EXCERPT_CHARS).join('').replaceAll('\n', ' ');
  return chars.length > EXCERPT_CHARS ? `${start.replace(/[ ·]+\S{0,20}$/, '')}…` : start;
}

/** Sanitizes a page's text and parses it, once, for every later reader. */
export function storedBody(html: string): StoredBody {
  if (Buffer.byteLength(html) > limits.pageBodyBytes) {
    throw badInput(`A page holds ${limits.pageBodyBytes / 1024} kB of text. Move some to another page.`, 'bodyHtml');
  }
  try {
    const blocks = parseRichText(html);
    return { bodyHtml: richTextHtml(blocks), blocks: JSON.stringify(blocks), excerpt: excerptOf(blocks) };
  } catch (error) {
    throw error instanceof RichTextError ? badInput(error.message, 'bodyHtml') : error;
  }
}
