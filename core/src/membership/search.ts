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

/** The text that both the phone and the server search. */
export function searchTextOf({
  name,
  phone,
  chartNotes,
}: Pick<Client, 'name' | 'phone' | 'chartNotes'>): string {
  return [name, phone ?? '', chartNotes].map(foldText).join('\n');
}

/** A client matches when their search text contains every term. */
export function searchTerms(query: string): string[] {
  return foldText(query).split(' ').filter(Boolean);
}

/** Equal for two records that are probably one person: the same name, however spelt, and birth date. */
export function personKeyOf({name, birthDate}: Pick<Client, 'name' | 'birthDate'>): string {
  return `${birthDate} ${foldText(name).replace(/ /g, '')}`;
}
