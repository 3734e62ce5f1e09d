import type {Block} from './boxes';

export interface Placement {
  block: Block;
  y: number;
  scale: number;
}

/** No block is ever split: it moves to the next page, and shrinks if it is taller than a page. */
export function paginate(blocks: Block[], pageHeight: number, gap: number): Placement[][] {
  const pages: Placement[][] = [];
  let y = Infinity;
  for (const block of blocks) {
    if (y + block.height > pageHeight) {
      const head = block.runningHead;
      pages.push(head ? [{block: head, y: 0, scale: 1}] : []);
      y = head ? head.height + gap : 0;
    }
    const scale = Math.min(1, (pageHeight - y) / block.height);
    pages.at(-1)?.push({block, y, scale});
    y += block.height * scale + gap;
  }
  return pages;
}
