import * as fontkit from '@cantoo/fontkit';
import type {PDFDocument, PDFFont} from '@cantoo/pdf-lib';
import {memoize, sumBy} from 'es-toolkit';

export type Weight = 'regular' | 'medium';
export type ReadFont = (family: 'rubik' | 'pretendard', weight: Weight) => Promise<Uint8Array>;

interface Face {
  glyphs: fontkit.Font;
  embedded: PDFFont;
}

export interface Typesetter {
  /** Without emoji and control characters, and with a box for any letter that no font has. */
  printable: (text: string) => string;
  /** At a size of one point. */
  widthOf: (text: string, weight: Weight) => number;
  runsOf: (text: string, weight: Weight) => {text: string; font: PDFFont}[];
}

const NOT_FOR_PAPER =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{C}\p{M}]/u;
const MISSING_LETTER = '□';
/** fontkit reverses Hebrew and Arabic, so they may share a run with nothing else. */
const RIGHT_TO_LEFT = /([\u0590-\u06FF]+(?: [\u0590-\u06FF]+)*)/;
// With these off a text is as wide as its characters, and is read back as it was written.
const PLAIN = {liga: false, calt: false, kern: false, mark: false, mkmk: false};

const codeOf = (character: string): number => character.codePointAt(0) ?? 0;
const has = ({glyphs}: Face, character: string): boolean =>
  glyphs.hasGlyphForCodePoint(codeOf(character));

/** Rubik, and Pretendard for what Rubik lacks. That one is large, so it is read only if `words` need it. */
export async function openTypesetter(
  document: PDFDocument,
  readFont: ReadFont,
  words: string,
): Promise<Typesetter> {
  document.registerFontkit(fontkit);

  async function openFamily(family: Parameters<ReadFont>[0]): Promise<Record<Weight, Face>> {
    const open = async (weight: Weight): Promise<Face> => {
      const bytes = await readFont(family, weight);
      return {
        glyphs: fontkit.create(bytes) as fontkit.Font,
        embedded: await document.embedFont(bytes, {subset: true, features: {...PLAIN}}),
      };
    };
    const [regular, medium] = await Promise.all([open('regular'), open('medium')]);
    return {regular, medium};
  }

  const rubik = await openFamily('rubik');
  const suffices = [...new Set(words.normalize())].every(
    character => has(rubik.regular, character) || NOT_FOR_PAPER.test(character),
  );
  const fallback = suffices ? rubik : await openFamily('pretendard');

  const metricsOf = memoize((character: string) => {
    const family = has(rubik.regular, character) ? rubik : fallback;
    const widthIn = ({glyphs}: Face): number =>
      (glyphs.glyphForCodePoint(codeOf(character))?.advanceWidth ?? 0) / glyphs.unitsPerEm;
    return {family, regular: widthIn(family.regular), medium: widthIn(family.medium)};
  });

  const standInFor = memoize((character: string): string => {
    if (/\s/.test(character)) return '\n\u00A0'.includes(character) ? character : ' ';
    if (has(metricsOf(character).family.regular, character)) return character;
    return NOT_FOR_PAPER.test(character) ? '' : MISSING_LETTER;
  });

  return {
    printable: text => [...text.normalize()].map(character => standInFor(character)).join(''),
    widthOf: (text, weight) => sumBy([...text], character => metricsOf(character)[weight]),
    runsOf: (text, weight) =>
      text.split(RIGHT_TO_LEFT).flatMap(part => {
        const runs: ReturnType<Typesetter['runsOf']> = [];
        for (const character of part) {
          const font = metricsOf(character).family[weight].embedded;
          const last = runs.at(-1);
          if (last?.font === font) last.text += character;
          else runs.push({text: character, font});
        }
        return runs;
      }),
  };
}
