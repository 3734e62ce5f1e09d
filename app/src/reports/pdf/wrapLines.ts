/** Breaks at spaces, and inside a word only if the word alone is wider than a line. */
export function wrapLines(
  text: string,
  width: number,
  widthOf: (text: string) => number,
): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split('\n')) {
    let line = '';
    let used = 0;
    const place = (joint: string, piece: string): void => {
      const needed = used + widthOf(joint + piece);
      if (line && needed <= width) {
        [line, used] = [line + joint + piece, needed];
        return;
      }
      if (line) lines.push(line);
      [line, used] = [piece, widthOf(piece)];
    };
    for (const word of paragraph.split(' ').filter(Boolean)) {
      const pieces = widthOf(word) > width ? [...word] : [word];
      pieces.forEach((piece, index) => place(index === 0 ? ' ' : '', piece));
    }
    if (line) lines.push(line);
  }
  return lines;
}
