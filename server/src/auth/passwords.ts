import {hash, verify} from '@node-rs/argon2';
import type {AuthSettings} from '../services';

const OWASP_COST = {memoryCost: 19_456, timeCost: 2};

// Keyboards differ in how they compose accents and Hangul.
const composed = (password: string): string => password.normalize('NFKC');

/** The library's default algorithm is argon2id. */
export function hashPassword(
  password: string,
  {hashCost = OWASP_COST}: AuthSettings,
): Promise<string> {
  return hash(composed(password), hashCost);
}

/** Takes as long for an unknown account, so that timing does not tell which emails have one. */
export async function passwordMatches(
  storedHash: string | undefined,
  password: string,
  settings: AuthSettings,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, composed(password));
  await hashPassword(password, settings);
  return false;
}
