import {randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {PDFDocument} from '@cantoo/pdf-lib';
import {
  LIBRARY_EXERCISES,
  ROM_TARGETS,
  assessmentFindings,
  programItemFor,
  reviewChange,
} from '@plumbline/core';
import fc from 'fast-check';
import sharp from 'sharp';
import {describe, expect, test, vi} from 'vitest';
import {printHandout, printReport} from '../../app/src/reports';
import {paginate} from '../../app/src/reports/pdf/paginate';
import {embedPhoto} from '../../app/src/reports/pdf/photo';
import {wrapLines} from '../../app/src/reports/pdf/wrapLines';
import {itemWords} from '../../app/src/screens/program/exerciseWords';
import {CLIP, CLIP_VIEWS, squatScene, trueLandmarks} from '../../dev/samples/scenes';
import {projectPath} from '../../dev/server/expo';
import {picture} from '../media/files';
import {newClient, printJob} from './printJob';
import {readPdf} from './readPdf';

// Icons need React Native, and no PDF draws one.
vi.mock('../../app/src/screens/assessments/kinds', () => ({}));
vi.mock('lucide-react-native/icons/trending-up', () => ({default: null}));
vi.mock('lucide-react-native/icons/trending-down', () => ({default: null}));

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Montgomery W';
const ALL_ITEMS = LIBRARY_EXERCISES.map(exercise => programItemFor(exercise));
const squeezed = (text: string) => text.replace(/\s/g, '');
const degrees = (value: number) => ({value, unit: 'deg'}) as const;

/** Reads a PDF back, checks that no text leaves the margins or lies on other text, and keeps it to be looked at. */
async function proofread(name: string, {bytes}: {bytes: Uint8Array}) {
  await mkdir(projectPath('screens/pdf'), {recursive: true});
  await writeFile(projectPath(`screens/pdf/${name}.pdf`), bytes);
  const pdf = await readPdf(bytes);
  for (const {pieces, width, height} of pdf.pages) {
    const outside = pieces.filter(
      ({left, right, bottom, top}) =>
        left < 35 || right > width - 35 || bottom < 25 || top > height - 35,
    );
    const overlaid = pieces.filter(a =>
      pieces.some(
        b =>
          a !== b &&
          a.left < b.right - 0.5 &&
          b.left < a.right - 0.5 &&
          a.bottom < b.top &&
          b.bottom < a.top,
      ),
    );
    expect({outside, overlaid}).toEqual({outside: [], overlaid: []});
  }
  return pdf;
}

async function reportOn(client, ids: string[], options = {}, readPhoto = async _ => null) {
  const assessments = ids.map(id => client.bundle.assessments.find(other => other.id === id));
  return printReport(await printJob(client.bundle, options), assessments, readPhoto);
}

describe('the handout', () => {
  test('carries the facility, the dose, the steps, a note and a week to tick', async () => {
    const job = await printJob(newClient({name: "Tomás O'Neil (Jr) \\ <b>/:"}).bundle);
    const item = {...ALL_ITEMS[0], sets: 4, note: 'Stop at 90° 💪🏽👨‍👩‍👧❤️🇰🇷 and breathe'};
    const file = await printHandout(job, [item]);
    const {text, pages} = await proofread('handout-short', file);
    const {name, dose, steps} = itemWords(item, job.voice, []);

    for (const words of [
      'Hillside Rehab',
      "Tomás O'Neil (Jr) \\ <b>/:",
      'Trainer: Dana Whitfield',
      name,
      dose,
      ...steps,
      'Stop at 90° and breathe',
      'Mon Tue Wed Thu Fri Sat Sun',
      'Page 1 of 1',
    ])
      expect(squeezed(text)).toContain(squeezed(words));
    expect(file.name).toBe("Exercise program - Tomás O'Neil Jr b - 7 Jan 2027.pdf");
    expect([pages[0].width, job.fontsRead]).toEqual([595.28, ['rubik', 'rubik']]);
  });

  test('prints a Korean name in English, however it was composed, and marks letters that no font has', async () => {
    const job = await printJob(
      newClient({name: `${'김순자 똠뷁'.normalize('NFD')} Nguyễn ก نور حداد`}).bundle,
    );
    const {text} = await proofread(
      'handout-korean-name',
      await printHandout(job, ALL_ITEMS.slice(0, 1)),
    );
    expect(text).toContain('김순자 똠뷁 Nguyễn □ نور حداد');
  });

  test.each([
    ['30 exercises', 'en', ALL_ITEMS.filter((_, index) => index % 2).slice(0, 30)],
    ['every exercise', 'ko', ALL_ITEMS],
  ])('of %s in %s keeps each one whole on a page', async (_, language, items) => {
    const job = await printJob(newClient({name: LONG_NAME}).bundle, {language});
    const {text, pages} = await proofread(
      `handout-long-${language}`,
      await printHandout(job, items),
    );
    expect([LONG_NAME.length, Math.min(items.length, 30), text.includes('□')]).toEqual([
      60,
      30,
      false,
    ]);
    expect(pages.filter(page => !page.text.includes(LONG_NAME))).toEqual([]);
    const pageTexts = pages.map(page => squeezed(page.text));
    const split = items
      .map(item => itemWords(item, job.voice, []))
      .filter(
        ({name, steps}) =>
          !pageTexts.some(page => [name, ...steps].every(words => page.includes(squeezed(words)))),
      );
    expect(split.map(({name}) => name)).toEqual([]);
  });

  test("fits a facility's exercise at the longest that can be typed", async () => {
    const instructions = Array.from({length: 200}, (_, step) => `Step ${step + 1}.`).join('\n');
    const own = {
      id: randomUUID(),
      name: 'W'.repeat(100),
      category: 'stretch',
      targetRegion: 'knee',
      instructions,
    };
    const job = await printJob(newClient({name: 'M'.repeat(100)}).bundle, {exercises: [own]});
    const file = await printHandout(job, [{...programItemFor(own), note: '가'.repeat(500)}]);
    const page = squeezed((await proofread('handout-longest', file)).pages.at(-1).text);
    for (const words of [own.name, 'Step1.', 'Step200.', '가'.repeat(500)])
      expect(page).toContain(words);
  });
});

describe('the report', () => {
  test('sets figures against norms and last time, and leaves out what the trainer dismissed', async () => {
    const client = newClient();
    client.assess({type: 'rom'}, 42, {
      measurements: {'shoulder.flexion.R': degrees(118), 'knee.flexion.L': degrees(90)},
    });
    const id = client.assess({type: 'rom'}, 0, {
      measurements: {
        'shoulder.flexion.R': degrees(132),
        'shoulder.flexion.L': degrees(170),
        'knee.flexion.L': degrees(130),
      },
    });
    const asymmetry = assessmentFindings(
      client.bundle,
      client.bundle.assessments.find(other => other.id === id),
    ).find(({code}) => code.includes('asymmetry'));
    expect((await proofread('report-rom', await reportOn(client, [id]))).text).toContain(
      '2 findings',
    );
    client.apply(reviewChange(asymmetry, {dismissed: true}));

    const {text} = await readPdf((await reportOn(client, [id])).bytes);
    for (const words of [
      'Hillside Rehab Assessment report Min-jun Park 7 Jan 2027 · Age 34',
      '1 finding ',
      '2 measures have improved',
      'Shoulder flexion, right 132° 0–180° +14° 118° on 26 Nov 2026 Mild',
      'Shoulder flexion, left 170° 0–180° First time Normal',
      'Resolved since last time Left knee flexion limited',
    ])
      expect(squeezed(text)).toContain(squeezed(words));
  });

  test("follows the user's units, and their paper", async () => {
    const client = newClient();
    const id = client.assess({type: 'fitness_general'}, 0, {
      measurements: {grip: {value: 45.359, unit: 'kg'}},
    });
    const {text, pages} = await proofread(
      'report-imperial',
      await reportOn(client, [id], {units: 'imperial'}),
    );
    expect(text).toMatch(/Fitness level: .* 100 lb/);
    expect([text.includes('kg'), pages[0].width]).toEqual([false, 612]);
  });

  test('tells a client who must be seen first, as does the handout', async () => {
    const client = newClient();
    const lachman = {
      region: 'knee',
      testName: 'knee.lachman',
      side: 'L',
      result: 'pos',
      pain: 6,
    } as const;
    const id = client.assess({type: 'special'}, 0, {specialTests: {'knee.lachman.L': lachman}});
    expect((await proofread('report-referral', await reportOn(client, [id]))).text).toContain(
      'Please see a clinician',
    );
    const handout = await printHandout(await printJob(client.bundle), ALL_ITEMS.slice(0, 1));
    expect((await readPdf(handout.bytes)).text).toContain(
      'See a clinician before you exercise: Knee',
    );
  });

  test('holds every movement in Korean', async () => {
    const client = newClient({name: '김순자'});
    const all = (value: number) => ({
      measurements: Object.fromEntries(ROM_TARGETS.map(({key}) => [key, degrees(value)])),
    });
    client.assess({type: 'rom'}, 30, all(5));
    const id = client.assess({type: 'rom'}, 0, all(20));
    const {text} = await proofread('report-korean', await reportOn(client, [id], {language: 'ko'}));
    expect(text).toContain('평가 보고서 김순자');
    expect(text).not.toContain('□');
    expect(text.match(/\+15°/g)).toHaveLength(ROM_TARGETS.length);
  });

  test("draws a clip's lowest point as lines, without fetching the clip", async () => {
    const client = newClient();
    const assessmentId = client.add('assessments', {
      type: 'dynamic',
      dynamicTest: 'squat',
      side: 'both',
    });
    for (const view of CLIP_VIEWS) {
      const id = client.add('media', {assessmentId, view, kind: 'video', ...CLIP});
      client.fill(assessmentId, {
        landmarks: {[id]: {points: trueLandmarks(squatScene(view)), frameMs: 1000}},
      });
    }
    const readPhoto = vi.fn();
    const {text} = await proofread(
      'report-squat',
      await reportOn(client, [assessmentId], {}, readPhoto),
    );
    expect(text).toContain('From the front, at the lowest point');
    expect(text).toMatch(/Knee valgus .*, right [\d.]+° up to 10°/);
    expect(readPhoto).not.toHaveBeenCalled();
  });

  test('shows marked-up photos without their location, and says which are missing', async () => {
    const client = newClient();
    const assessmentId = client.add('assessments', {type: 'posture'});
    const [front] = ['front', 'back', 'left', 'right'].map(view =>
      client.add('media', {assessmentId, view, kind: 'photo', width: 600, height: 800}),
    );
    expect((await readPdf((await reportOn(client, [assessmentId])).bytes)).text).toContain(
      'Not assessed',
    );

    const rise = (240 * Math.tan((6 * Math.PI) / 180)) / 800;
    const points = [
      {name: 'acromion.R', x: 0.3, y: 0.3},
      {name: 'acromion.L', x: 0.7, y: 0.3 + rise},
    ];
    client.fill(assessmentId, {landmarks: {[front]: {points}}});
    const photos = {
      front: await picture()
        .withExif({IFD0: {ImageDescription: 'Taken at home'}})
        .jpeg()
        .toBuffer(),
      back: await picture(60, 80).png().toBuffer(),
      left: await picture().webp().toBuffer(),
      right: null,
    };
    const file = await reportOn(client, [assessmentId], {}, async ({view}) => photos[view]);
    expect(squeezed((await proofread('report-posture', file)).text)).toContain(
      squeezed(
        '6° From the front From behind From the left (photo not available) From the right (photo not available)',
      ),
    );
    const held = Buffer.from(file.bytes);
    expect([photos.front.includes('Taken at home'), held.includes('Taken at home')]).toEqual([
      true,
      false,
    ]);
    expect(held.includes(photos.front.subarray(-500))).toBe(true);
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo in orientation %i is drawn as sharp turns it',
  async orientation => {
    const taken = await sharp({create: {width: 16, height: 16, channels: 3, background: 'white'}})
      .extend({left: 16, right: 68, bottom: 64, background: 'black'})
      .withMetadata({orientation})
      .jpeg()
      .toBuffer();
    const {
      upright: [a, b, c, d, e, f],
    } = await embedPhoto(await PDFDocument.create(), taken);
    const {data, info} = await sharp(taken)
      .autoOrient()
      .greyscale()
      .raw()
      .toBuffer({resolveWithObject: true});
    const [u, v] = [0.24, 0.1];
    const [x, y] = [(a * u + c * v + e) * info.width, (b * u + d * v + f) * info.height].map(
      Math.round,
    );
    expect(data[y * info.width + x]).toBeGreaterThan(200);
  },
);

test('pages hold every block, in order, whole and apart', () => {
  const block = fc.record({
    height: fc.integer({min: 1, max: 900}),
    runningHead: fc.constantFrom(undefined, {height: 12, isHead: true}),
  });
  fc.assert(
    fc.property(fc.array(block), blocks => {
      const pages = paginate(blocks, 700, 7);
      expect(
        pages
          .flat()
          .map(({block}) => block)
          .filter(({isHead}) => !isHead),
      ).toEqual(blocks);
      for (const page of pages) {
        expect(page[0].block.runningHead).toBeUndefined();
        page.forEach(({block, y, scale}, index) =>
          expect(y + block.height * scale).toBeLessThan(page[index + 1]?.y ?? 700.001),
        );
      }
    }),
  );
});

test('wrapping loses no letter and overruns no line', () => {
  const words = fc.string({unit: fc.constantFrom('a', 'b', '가', '°', ' ', '\n'), size: 'medium'});
  fc.assert(
    fc.property(words, fc.integer({min: 1, max: 30}), (text, width) => {
      const lines = wrapLines(text, width, piece => piece.length);
      expect(squeezed(lines.join(''))).toBe(squeezed(text));
      expect(lines.filter(line => line.length > width)).toEqual([]);
    }),
  );
});
