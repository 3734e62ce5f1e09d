const LONGEST_PART = 40;

/** "Program - Ana Costa - 7 Jan 2027.pdf", with nothing in it that a path or a share sheet could trip on. */
export function fileNameOf(parts: string[], extension: string): string {
  const name = parts.map(part => [...part].slice(0, LONGEST_PART).join('')).join(' - ');
  return `${name.replace(/[^\p{L}\p{M}\p{N}'-]+/gu, ' ').trim()}.${extension}`;
}
