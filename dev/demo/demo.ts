import type {Facility, Role} from '@plumbline/core';
import type {Transaction} from '@plumbline/server/db/database';
import type {Services} from '@plumbline/server/services';
import type {Cast} from './cast';
import type {Story} from './story';

/** What each chapter of the demo is handed. Its clients are stored after the last chapter. */
export interface Demo extends Story {
  services: Services;
  tx: Transaction;
  facility: Facility;
  /** The profile id behind each test login. */
  people: Record<Role, string>;
  /** Adds someone with the demo password. Returns their profile id. */
  addPerson: (role: Role, account: {email: string; displayName: string}) => Promise<string>;
  cast: Cast;
}
