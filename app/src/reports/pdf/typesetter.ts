import * as fontkit from '@cantoo/fontkit';
import type {PDFDocument, PDFFont} from '@cantoo/pdf-lib';
import {memoize, sumBy} from 'es-toolkit';

export type Weight = 'regular' | 'medium';
export type ReadFont = (family: 'rubik' | 'pretendard', weight: Weight) => Promise<Uint8Array>;

interface Face {
  glyphs: fontkit.Font;
  embedded: PDFFont;
  hexOf: (text: string) => string;
}

export interface Typesetter {
  /** Without emoji and control characters, and with a box for any letter that no font has. */
  printable: (text: string) => string;
  /** At a size of one point. */
  widthOf: (text: string, weight: Weight) => number;
  /** Stretches of one font each, as its glyph numbers in hex. */
  runsOf: (text: string, weight: Weight) => {hex: string; font: PDFFont}[];
}

const NOT_FOR_PAPER =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{C}\p{M}]/u;
const MISSING_LETTER = '□';
/** Hebrew and Arabic are joined and reversed by fontkit, so it must see them whole. */
const RIGHT_TO_LEFT = /([\u0590-\u06FF]+(?: [\u0590-\u06FF]+)*)/;
// None of these applies to a lone character, and their tables are slow to read.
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
  const parse = memoize((bytes: Uint8Array) => fontkit.create(bytes) as fontkit.Font);
  document.registerFontkit({create: bytes => parse(bytes)});

  async function openFamily(family: Parameters<ReadFont>[0]): Promise<Record<Weight, Face>> {
    const open = async (weight: Weight): Promise<Face> => {
      const bytes = await readFont(family, weight);
      const embedded = await document.embedFont(bytes, {subset: true, features: {...PLAIN}});
      // Shaping is slow, and needed only once for each character.
      const hexOf = memoize((text: string) => embedded.encodeText(text).asString());
      return {glyphs: parse(bytes), embedded, hexOf};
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
        for (const piece of RIGHT_TO_LEFT.test(part) ? [part] : part) {
          const {embedded: font, hexOf} = metricsOf(piece).family[weight];
          const last = runs.at(-1);
          if (last?.font === font) last.hex += hexOf(piece);
          else runs.push({hex: hexOf(piece), font});
        }
        return runs;
      }),
  };
}
