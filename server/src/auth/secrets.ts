import {createHash, randomInt} from 'node:crypto';

// No 0, O, 1 or I, which are mistaken for each other when read out or typed.
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function randomCode(length: number): string {
  return Array.from({length}, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

export function digestOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
