import {getDocumentProxy} from 'unpdf';

/** A PDF's words as another reader finds them, with where each piece lies on its page. */
export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.filter(item => 'str' in item);
    pages.push({
      width: page.view[2],
      height: page.view[3],
      text: items
        .map(({str, hasEOL}) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' '),
      pieces: items
        .filter(({str}) => str.trim())
        .map(({str, transform: [, , , , left, bottom], width, height}) => ({
          str,
          left,
          bottom,
          right: left + width,
          top: bottom + height * 0.8,
        })),
    });
  }
  return {pages, text: pages.map(({text}) => text).join(' ')};
}
