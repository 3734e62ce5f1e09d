import {deburr} from 'es-toolkit';
import type {Client} from '../records';

/**
 * Drops case and accents, the marks inside names and the separators inside phone numbers. Hangul is
 * left as single letters, so that a syllable matches while it is still being typed.
 */
export function foldText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[-‐–'‘’\u200b-\u200f]/g, '')
    .replace(/[\s()]+/g, ' ')
    .replace(/(\d)[ .]+(?=\d)/g, '$1')
    .trim();
}

const INITIAL_CONSONANTS = /[\u1100-\u1112]/g;

// A Korean keyboard joins these pairs of consonants as they are typed.
// prettier-ignore
const JOINED_CONSONANTS: Record<string, string> = {
  ㄳ: 'ㄱㅅ', ㄵ: 'ㄴㅈ', ㄶ: 'ㄴㅎ', ㄺ: 'ㄹㄱ', ㄻ: 'ㄹㅁ', ㄼ: 'ㄹㅂ',
  ㄽ: 'ㄹㅅ', ㄾ: 'ㄹㅌ', ㄿ: 'ㄹㅍ', ㅀ: 'ㄹㅎ', ㅄ: 'ㅂㅅ',
};

/** The text that both the phone and the server search. */
export function searchTextOf({
  name,
  phone,
  chartNotes,
}: Pick<Client, 'name' | 'phone' | 'chartNotes'>): string {
  // Korean names are also looked up by their initial consonants: ㄱㅅㅈ for 김순자.
  const initials = foldText(name).match(INITIAL_CONSONANTS)?.join('') ?? '';
  return [`${name} ${initials}`, phone ?? '', chartNotes].map(foldText).join('\n');
}

/** A client matches when their search text contains every term. */
export function searchTerms(query: string): string[] {
  const unjoined = query.replace(/[ㄳ-ㅄ]/g, letter => JOINED_CONSONANTS[letter] ?? letter);
  return foldText(unjoined).split(' ').filter(Boolean);
}

/** A search as a new client's name; empty if it was a phone number or initial consonants. */
export function nameInQuery(query: string): string {
  return /[\dㄱ-ㅣ]/.test(query) ? '' : query.trim();
}

/** Equal for two records that are probably one person: the same name, however spelt, and birth date. */
export function personKeyOf({name, birthDate}: Pick<Client, 'name' | 'birthDate'>): string {
  return `${birthDate} ${foldText(name).replace(/ /g, '')}`;
}
