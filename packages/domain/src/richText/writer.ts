import type { Block } from '../contract/pages';
import { limits } from '../limits';
import { sameMarks, type Marks } from './marks';

/** Rich text that is refused, with a message fit to show. */
export class RichTextError extends Error {}

const DEEPEST_ITEM = 3;
const SPAN_OVERHEAD = 30;

/** Collects words into blocks. Spaces and breaks are held back until a word follows, so none dangles at either end. */
export class BlockWriter {
  readonly blocks: Block[] = [];
  private open: Block | undefined;
  private gap: { text: string; marks: Marks } | undefined;
  private size = 0;

  endBlock(): void {
    this.open = undefined;
    this.gap = undefined;
  }

  space(marks: Marks): void {
    if (this.open) this.gap ??= { text: ' ', marks };
  }

  /** Breaks add up to one blank line at `most`. */
  lineBreak(marks: Marks, most: 1 | 2 = 2): void {
    if (this.open) this.gap = { text: '\n'.repeat(this.gap?.text.startsWith('\n') ? most : 1), marks };
  }

  word(text: string, marks: Marks, newBlock: () => Block): void {
    const block = (this.open ??= this.add(newBlock()));
    if (this.gap) this.append(block, this.gap.text, this.gap.marks);
    this.gap = undefined;
    this.append(block, text, marks);
  }

  private add(block: Block): Block {
    const before = this.blocks.at(-1);
    if (block.type === 'item') {
      block.depth = Math.min(block.depth, DEEPEST_ITEM, before?.type === 'item' ? before.depth + 1 : 0);
    }
    this.blocks.push(block);
    return block;
  }

  private append({ spans }: Block, text: string, marks: Marks): void {
    const last = spans.at(-1);
    if (last && sameMarks(last, marks)) {
      last.text += text;
      return;
    }
    // One long link around many paragraphs is repeated in each, so a small input could make a huge result.
    this.size += SPAN_OVERHEAD + (marks.href?.length ?? 0);
    if (this.size > limits.jsonBytes) throw new RichTextError('This text has too much formatting for one page.');
    spans.push({ text, ...marks });
  }
}
