import {randomUUID} from 'expo-crypto';

/** The phone names every record, so that it can be made offline. */
export function newId(): string {
  return randomUUID();
}
