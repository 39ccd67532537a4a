import { Parser } from 'htmlparser2';
import type { Block } from '../contract/pages';
import { marksInside, type Marks } from './marks';
import { BlockWriter, RichTextError } from './writer';

const DEEPEST_ELEMENT = 200;
const UNREAD = /^(script|style|title|template|xml)$/;
const BLOCKS =
  /^(p|div|h[1-6]|[uod]l|li|d[dt]|blockquote|pre|hr|table|tr|caption|section|article|header|footer|aside|figure|figcaption|address|center)$/;

interface List {
  depth: number;
  /** The next item's number; left out for bullets. */
  next?: number;
}

interface Item {
  list: List;
  /** Set once it has words. Its later paragraphs continue it. */
  begun?: boolean;
  /** Word writes a list as paragraphs that each begin with their bullet or number. */
  typedMarker?: string;
}

/** What the open elements mean for the text inside them. */
interface Scope {
  marks: Marks;
  unread?: boolean;
  keepsLines?: boolean;
  isMarker?: boolean;
  quoted?: boolean;
  heading?: 2 | 3;
  list?: List;
  item?: Item;
}

function scopeInside(outer: Scope, tag: string, attributes: Record<string, string>): Scope {
  const scope = { ...outer, marks: marksInside(outer.marks, tag, attributes) };
  const word = /mso-list\s*:\s*(?:(ignore)|l\d+\s+level([1-9]))/i.exec(attributes.style ?? '');
  if (UNREAD.test(tag)) scope.unread = true;
  else if (tag === 'pre') scope.keepsLines = true;
  else if (tag === 'blockquote') scope.quoted = true;
  else if (/^h[1-6]$/.test(tag)) scope.heading = tag < 'h3' ? 2 : 3;
  else if (tag === 'ul' || tag === 'ol') {
    const start = /^\d{1,6}$/.test(attributes.start ?? '') ? Number(attributes.start) : 1;
    scope.list = { depth: (outer.list?.depth ?? -1) + 1, next: tag === 'ol' ? start : undefined };
    scope.item = undefined;
  } else if (tag === 'li') scope.item = { list: outer.list ?? { depth: 0 } };
  else if (word?.[1]) scope.isMarker = true;
  else if (word?.[2]) scope.item = { list: { depth: Number(word[2]) - 1 }, typedMarker: '' };
  return scope;
}

/** "3." and "3)" are 3. A letter or a Roman numeral follows on from the item before. */
function numberOfMarker(marker: string, depth: number, blocks: Block[]): number | undefined {
  const label = /^\(?(\w{1,6})[.)]/.exec(marker.trim())?.[1];
  if (label === undefined) return undefined;
  if (/^\d+$/.test(label)) return Number(label);
  const before = blocks.findLast((block) => block.type !== 'item' || block.depth <= depth);
  return before?.type === 'item' && before.depth === depth ? (before.number ?? 0) + 1 : 1;
}

function blockFor({ item, heading, quoted }: Scope, blocks: Block[]): Block {
  if (item && !item.begun) {
    item.begun = true;
    const { list, typedMarker } = item;
    const number = typedMarker ? numberOfMarker(typedMarker, list.depth, blocks) : list.next;
    if (list.next !== undefined) list.next += 1;
    return { type: 'item', depth: list.depth, ...(number !== undefined && { number }), spans: [] };
  }
  if (heading) return { type: 'heading', level: heading, spans: [] };
  return { type: quoted ? 'quote' : 'paragraph', spans: [] };
}

/** The words of any HTML, with the few kinds of formatting that a guidebook shows. Nothing else gets through. */
export function parseRichText(html: string): Block[] {
  const writer = new BlockWriter();
  const outerScopes: Scope[] = [];
  let scope: Scope = { marks: {} };

  function crossEdge(tag: string, from: Scope, to: Scope) {
    if (from.item !== to.item) writer.endBlock();
    else if (tag === 'td' || tag === 'th' || (to.item && BLOCKS.test(tag))) writer.lineBreak({}, 1);
    else if (BLOCKS.test(tag)) writer.endBlock();
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      if (outerScopes.push(scope) > DEEPEST_ELEMENT) {
        throw new RichTextError('This text is nested too deeply. Paste it as plain text.');
      }
      const inner = scopeInside(scope, tag, attributes);
      if (tag === 'br') writer.lineBreak(scope.marks);
      else crossEdge(tag, scope, inner);
      scope = inner;
    },
    onclosetag(tag) {
      const outer = outerScopes.pop() ?? scope;
      crossEdge(tag, scope, outer);
      scope = outer;
    },
    ontext(text) {
      if (scope.unread) return;
      if (scope.isMarker && scope.item) {
        scope.item.typedMarker = (scope.item.typedMarker ?? '') + text;
        return;
      }
      for (const [piece, blank] of text.matchAll(/([ \t\r\n\f\u00a0])|[^ \t\r\n\f\u00a0]+/g)) {
        if (blank === '\n' && scope.keepsLines) writer.lineBreak(scope.marks);
        else if (blank) writer.space(scope.marks);
        else writer.word(piece, scope.marks, () => blockFor(scope, writer.blocks));
      }
    },
  });
  parser.end(html.replaceAll('\0', ''));
  return writer.blocks;
}
