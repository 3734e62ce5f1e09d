import {deburr} from 'es-toolkit';
import type {Client} from '../records';

/** Drops case and accents, and the separators inside phone numbers. */
export function foldText(text: string): string {
  return deburr(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[()]/g, ' ')
    .replace(/(\d)[\s.-]+(?=\d)/g, '$1')
    .replace(/\s+/g, ' ')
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
