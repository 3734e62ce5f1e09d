import {PDFDocument, PageSizes} from '@cantoo/pdf-lib';
import type {Bundle, Day, Me} from '@plumbline/core';
import {fileNameOf} from '../lib/fileNameOf';
import type {DocumentFile} from '../native/documents/parts';
import type {Voice} from '../screens/analysis/areaWording';
import type {Theme} from '../themes/palettes';
import {RULE, TYPE} from './parts';
import {aligned, panel, row, stack, text, type Box} from './pdf/boxes';
import {canvasOn} from './pdf/canvas';
import {paginate} from './pdf/paginate';
import {openTypesetter, type ReadFont} from './pdf/typesetter';

/** What every PDF is made from. */
export interface PrintJob {
  bundle: Bundle;
  me: Me;
  today: Day;
  voice: Voice;
  language: string;
  theme: Theme;
  readFont: ReadFont;
}

interface Letter {
  title: string;
  day: Day;
  /** Short facts for the heading, after the date. */
  facts: string[];
  trainerId: string | null;
  /** Plain data that holds every word of the body. The fonts are chosen by it. */
  content: unknown;
  body: (document: PDFDocument) => Box[] | Promise<Box[]>;
}

const MARGIN = 36;
const GAP = 7;

function banner(lines: Box[]): Box {
  return (width, type) => {
    const block = panel({padding: [20, 16]}, stack(2, lines))(width, type);
    return {
      ...block,
      draw: canvas => {
        canvas.clipped(width, block.height, 14, () => canvas.gradient(width, block.height));
        block.draw(canvas);
      },
    };
  };
}

/** Sets a body on the facility's paper: a heading on the first page, and a footer on each. */
export async function printLetter(
  {bundle: {client}, me, voice: {t, format, units}, language, theme, readFont}: PrintJob,
  {title, day, facts, trainerId, content, body}: Letter,
): Promise<DocumentFile> {
  const facility = me.facility?.name ?? '';
  const trainer = me.colleagues.find(({id}) => id === trainerId)?.displayName;
  const date = format.day(day, 'date');
  const factLine = [date, ...facts, trainer && t('reports:trainer', {name: trainer})]
    .filter(Boolean)
    .join(' · ');

  const document = await PDFDocument.create();
  document.setTitle(`${title} · ${client.name}`);
  document.setAuthor(facility);
  document.setCreator(t('common:appName'));
  document.setLanguage(language);
  const type = await openTypesetter(
    document,
    readFont,
    JSON.stringify([facility, title, client.name, factLine, content]),
  );

  const [pageWidth, pageHeight] = units === 'imperial' ? PageSizes.Letter : PageSizes.A4;
  const width = pageWidth - 2 * MARGIN;
  const heading = banner([
    text(facility, TYPE.strong),
    text(title, TYPE.title),
    text(client.name, TYPE.heading),
    text(factLine, TYPE.body),
  ]);
  const footer = (page: number, pages: number): Box =>
    stack(6, [
      RULE,
      row(12, [
        [text(`${facility} · ${client.name}\n${t('common:screeningOnly')}`, TYPE.tiny)],
        [aligned('right', text(t('reports:page', {page, pages}), TYPE.tiny)), 80],
      ]),
    ]);
  const footerTop = pageHeight - MARGIN + GAP - footer(1, 1)(width, type).height;

  const blocks = [heading, ...(await body(document))].map(box => box(width, type));
  const pages = paginate(blocks, footerTop - GAP - MARGIN, GAP);
  pages.forEach((placements, index) => {
    const canvas = canvasOn(document.addPage([pageWidth, pageHeight]), type, theme);
    for (const {block, y, scale} of placements)
      canvas.at(MARGIN, MARGIN + y, () => block.draw(canvas), scale);
    canvas.at(MARGIN, footerTop, () => footer(index + 1, pages.length)(width, type).draw(canvas));
  });

  return {
    name: fileNameOf([title, client.name, date], 'pdf'),
    mimeType: 'application/pdf',
    bytes: await document.save(),
  };
}
