import type { Block, Span } from '../contract/pages';
import { markNames, markTags } from './marks';

type Item = Extract<Block, { type: 'item' }>;

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

function spanHtml(span: Span): string {
  let html = escaped(span.text).replaceAll('\n', '<br>');
  for (const name of markNames) if (span[name]) html = `<${markTags[name]}>${html}</${markTags[name]}>`;
  return span.href ? `<a href="${escaped(span.href).replaceAll('"', '&quot;')}">${html}</a>` : html;
}

const listStart = ({ number }: Item) =>
  number === undefined ? '<ul>' : number === 1 ? '<ol>' : `<ol start="${number}">`;

const follows = (item: Item, before: Item) =>
  item.number === (before.number === undefined ? undefined : before.number + 1);

/** HTML written from the blocks alone, which is what makes it safe: no tag or attribute of the input is copied. */
export function richTextHtml(blocks: Block[]): string {
  let html = '';
  /** The last item of each list that is still open, outermost first. */
  const open: Item[] = [];
  const closeListsFrom = (depth: number) => {
    for (const { number } of open.splice(depth).reverse()) html += number === undefined ? '</li></ul>' : '</li></ol>';
  };

  for (const block of blocks) {
    const words = block.spans.map(spanHtml).join('');
    if (block.type === 'item') {
      const before = open[block.depth];
      const continues = before && follows(block, before);
      closeListsFrom(block.depth + (continues ? 1 : 0));
      html += `${continues ? '</li>' : listStart(block)}<li>${words}`;
      open[block.depth] = block;
    } else {
      closeListsFrom(0);
      if (block.type === 'heading') html += `<h${block.level}>${words}</h${block.level}>`;
      else html += block.type === 'quote' ? `<blockquote><p>${words}</p></blockquote>` : `<p>${words}</p>`;
    }
  }
  closeListsFrom(0);
  return html;
}
