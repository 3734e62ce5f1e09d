import type {PDFDocument} from '@cantoo/pdf-lib';
import {ageOn, type Assessment, type MediaItem} from '@plumbline/core';
import {compact, noop, uniq, upperFirst} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {DocumentFile} from '../../native/documents/parts';
import {printLetter, type PrintJob} from '../letter';
import {RULE, TYPE, card, chip, notice, section, tonedText} from '../parts';
import {aligned, flow, row, stack, text, type Box} from '../pdf/boxes';
import {embedPhoto, type Photo} from '../pdf/photo';
import {BODY_MAP_WIDTH, bodyMap} from './bodyMap';
import {figureTable} from './figureTable';
import {findingsContent, type Entry, type FindingsContent} from './findingsContent';
import {markedPictures} from './markedPictures';
import {resultsContent, type ResultsContent} from './resultsContent';

/** Null for a photo that cannot be had just now. */
export type ReadPhoto = (item: MediaItem) => Promise<Uint8Array | null>;

function entryRow({title, details, verdict, warning}: Entry): Box {
  const words = stack(1, [
    text(title, TYPE.strong),
    ...details.map(line => text(line, TYPE.caption)),
  ]);
  return stack(7, [
    RULE,
    row(10, [[words], [aligned('right', chip(verdict)), 72]], 'middle'),
    warning && notice(warning),
  ]);
}

function overview(
  {marks, legend, current}: FindingsContent,
  results: ResultsContent[],
  t: TFunction,
): Box {
  const figures = results.flatMap(result => result.figures);
  const better = figures.filter(({lastTime}) => lastTime?.progress === 'better').length;
  const isAssessed =
    current.length + figures.length + results.flatMap(({tests}) => tests).length > 0;
  const words = stack(7, [
    text(uniq(results.map(({title}) => title)).join(' · '), TYPE.label),
    isAssessed
      ? text(upperFirst(t('assessments:findingCount', {count: current.length})), {
          ...TYPE.title,
          size: 20,
        })
      : text(t('analysis:lists.nothingAssessed'), TYPE.name),
    flow(
      4,
      legend.map(words => chip(words)),
    ),
    better > 0 &&
      tonedText({label: t('reports:report.better', {count: better}), tone: 'good'}, TYPE.strong),
  ]);
  return card(row(22, [[bodyMap(marks, t), BODY_MAP_WIDTH], [words]], 'middle'));
}

function resultsSection(
  {title, level, pictures, figures, tests}: ResultsContent,
  photos: Map<string, Photo>,
  t: TFunction,
): Box[] {
  return section(
    title,
    compact([
      level && notice(level),
      pictures.length > 0 && markedPictures(pictures, photos, t),
      ...figureTable(figures, t),
      figures.some(({band}) => band) && text(t('reports:report.key'), TYPE.tiny),
      ...tests.map(entryRow),
    ]),
  );
}

async function embedPhotos(
  document: PDFDocument,
  results: ResultsContent[],
  readPhoto: ReadPhoto,
): Promise<Map<string, Photo>> {
  const photos = new Map<string, Photo>();
  await Promise.all(
    results
      .flatMap(({pictures}) => pictures)
      .map(async ({item}) => {
        const bytes = item.kind === 'photo' && (await readPhoto(item));
        // A photo in a form that a PDF cannot hold is left out, and its caption says so.
        if (bytes)
          await embedPhoto(document, bytes).then(photo => photos.set(item.id, photo), noop);
      }),
  );
  return photos;
}

/** One report on assessments of the same day. */
export function printReport(
  job: PrintJob,
  assessments: [Assessment, ...Assessment[]],
  readPhoto: ReadPhoto,
): Promise<DocumentFile> {
  const {bundle, voice} = job;
  const {t} = voice;
  const [{date, trainerId}] = assessments;
  const findings = findingsContent(bundle, assessments, voice);
  const results = assessments.map(assessment => resultsContent(bundle, assessment, voice));

  return printLetter(job, {
    title: t('reports:report.title'),
    day: date,
    facts: [t('reports:age', {age: ageOn(bundle.client.birthDate, date)})],
    trainerId,
    content: [findings, results],
    body: async document => {
      const photos = await embedPhotos(document, results, readPhoto);
      return [
        overview(findings, results, t),
        ...section(t('analysis:lists.findings'), findings.current.map(entryRow)),
        ...section(t('reports:report.resolved'), findings.resolved.map(entryRow)),
        ...results.flatMap(result => resultsSection(result, photos, t)),
      ];
    },
  });
}
